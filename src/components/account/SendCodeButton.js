// Asks for a code, then counts down to when another may be asked for. `waitSeconds` starts the
// countdown, where a code is on its way already.
import { CODE } from '@gongdao/functions/domain/identity/code.js';
import { useState } from 'react';
import { useDevice } from '../../context/OutsideContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useWords } from '../../hooks/useWords.js';
import { ActionButton, Callout } from '../ui/index.js';

const SendCodeButton = ({ service, waitSeconds, kind = 'outlined', disabled, input }) => {
    const { t } = useWords();
    const { clock } = useDevice();
    const after = (seconds) => clock.now() + seconds * 1000;
    const [againAt, setAgainAt] = useState(waitSeconds ? after(waitSeconds) : 0);
    const seconds = Math.ceil((againAt - useNow(1000)) / 1000);
    const send = useAction(service, {
        inline: true,
        success: t('account.code.sent'),
        onDone: () => setAgainAt(after(CODE.gapSeconds)),
    });
    const label = t(againAt ? 'account.code.resend' : 'account.code.send');
    return (
        <>
            <Callout tone="bad" message={send.error} />
            <ActionButton
                kind={kind}
                action={send}
                input={input}
                disabled={disabled || seconds > 0}
                label={seconds > 0 ? t('account.code.resendIn', { seconds }) : label}
            />
        </>
    );
};

export default SendCodeButton;
