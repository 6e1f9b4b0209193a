// An account, reached from another page.
import AccountRecord from './AccountRecord.js';

const AccountScreen = ({ route }) => <AccountRecord key={route.params.uid} uid={route.params.uid} />;

export default AccountScreen;
