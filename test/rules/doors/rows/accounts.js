import { anyone, employer, evenSuspended, member } from '../audiences.js';

export default () => ({
    'accounts.sendCode': anyone(),
    'accounts.signIn': anyone(),
    'accounts.chooseRole': { who: 'signedIn' },
    'accounts.submitPerson': member(),
    'accounts.submitCompany': employer(),
    'accounts.sendOwnCode': member(),
    'accounts.sendNewNumberCode': member(),
    'accounts.changeNumber': member(),
    'accounts.deletionObstacles': member(),
    'accounts.deleteAccount': member(),
    'upload verificationPhoto': member(),
    'download myData': evenSuspended(),
});
