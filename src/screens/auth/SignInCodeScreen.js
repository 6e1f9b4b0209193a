// Takes the texted code, and signs in as soon as it is whole.
import { CODE } from '@gongdao/functions/domain/identity/code.js';
import { useState } from 'react';
import CodeField from '../../components/account/CodeField.js';
import SendCodeButton from '../../components/account/SendCodeButton.js';
import { ActionButton } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useWords } from '../../hooks/useWords.js';
import { sendSignInCode, signInWithCode } from '../../services/account.service.js';
import { spacedPhone } from '../../utils/spacedPhone.js';
import Doorway from './Doorway.js';

const SignInCodeScreen = ({ route }) => {
    const { phone, waitSeconds } = route.params;
    const { t, language } = useWords();
    const [code, setCode] = useState('');
    const signIn = useAction(signInWithCode, {
        inline: true,
        offline: true,
        // A code that the server never judged stays, for another try.
        onRefused: ({ details }) => details.field === 'code' && setCode(''),
    });
    const type = (typed) => {
        setCode(typed);
        if (typed.length < CODE.digits) {
            signIn.clear();
        } else if (typed !== code) {
            signIn.run({ phone, code: typed });
        }
    };
    return (
        <Doorway
            title={t('account.code.title')}
            subtitle={t('account.code.sentTo', { phone: spacedPhone(phone) })}
        >
            <CodeField
                autoFocus
                label={t('account.code.label')}
                hint={t('account.code.hint')}
                value={code}
                onChange={type}
                error={signIn.error}
            />
            <ActionButton
                action={signIn}
                input={{ phone, code }}
                disabled={code.length < CODE.digits}
                label={t('account.signIn.title')}
            />
            <SendCodeButton
                kind="text"
                service={sendSignInCode}
                input={{ phone, language }}
                waitSeconds={waitSeconds}
            />
        </Doorway>
    );
};

export default SignInCodeScreen;
