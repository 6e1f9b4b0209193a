// Takes an operator's address, and then the passcode that is mailed to it.
import { passcodeAttempt, passcodeRequest } from '@gongdao/functions/domain/schemas/operator.js';
import { useState } from 'react';
import { ActionForm, FormText } from '../../src/components/form/index.js';
import { Button, Callout } from '../../src/components/ui/index.js';
import { useWords } from '../../src/hooks/useWords.js';
import Doorway from '../../src/screens/auth/Doorway.js';
import LanguageButton from '../components/LanguageButton.js';
import { sendPasscode, signInWithPasscode } from '../operator.service.js';

const Step = ({ name, autoComplete, ...form }) => {
    const { t } = useWords();
    return (
        <ActionForm key={name} {...form}>
            {({ action, submitButton }) => (
                <>
                    <FormText
                        autoFocus
                        name={name}
                        label={t(`office.signIn.${name}.label`)}
                        autoComplete={autoComplete}
                        onSubmitEditing={() => submitButton.onPress()}
                    />
                    <Callout tone="bad" message={action.refusal?.details.field ? null : action.error} />
                    <Button label={t(`office.signIn.${name}.send`)} {...submitButton} />
                </>
            )}
        </ActionForm>
    );
};

const PasscodeScreen = () => {
    const { t } = useWords();
    const [{ email, sent }, setAsked] = useState({});
    return (
        <Doorway
            corner={<LanguageButton />}
            title={t('office.title')}
            subtitle={t(sent ? 'office.signIn.sentTo' : 'office.signIn.note', { email })}
        >
            {sent ? (
                <>
                    <Step
                        name="passcode"
                        autoComplete="one-time-code"
                        schema={passcodeAttempt}
                        service={signInWithPasscode}
                        initialValues={{ email }}
                    />
                    <Button kind="text" label={t('common.back')} onPress={() => setAsked({ email })} />
                </>
            ) : (
                <Step
                    name="email"
                    autoComplete="email"
                    schema={passcodeRequest}
                    service={sendPasscode}
                    initialValues={{ email }}
                    options={{ onDone: (_, input) => setAsked({ ...input, sent: true }) }}
                />
            )}
        </Doorway>
    );
};

export default PasscodeScreen;
