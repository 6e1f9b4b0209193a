// Takes a phone number and has a code sent to it.
import { CODE } from '@gongdao/functions/domain/identity/code.js';
import { codeRequest } from '@gongdao/functions/domain/schemas/account.js';
import { View } from 'react-native';
import SupportButton from '../../components/account/SupportButton.js';
import { ActionForm, FormText } from '../../components/form/index.js';
import { AppText, Button, Callout } from '../../components/ui/index.js';
import { useLanguageChoice } from '../../hooks/useLanguageChoice.js';
import { useWords } from '../../hooks/useWords.js';
import { sendSignInCode } from '../../services/account.service.js';
import Doorway from './Doorway.js';

const SignInScreen = ({ navigation }) => {
    const { t, language } = useWords();
    const other = useLanguageChoice().find(({ chosen }) => !chosen);
    const askForCode = (phone, waitSeconds) => navigation.navigate('SignInCode', { phone, waitSeconds });
    const options = {
        // A tap without a signal gets a message, which a disabled button could not give.
        offline: true,
        onDone: ({ phone }) => askForCode(phone, CODE.gapSeconds),
        // The code of a moment ago still works.
        onRefused: ({ reason, details }, { phone }) => {
            if (reason === 'code-too-soon') {
                askForCode(phone, details.seconds);
                return true;
            }
        },
    };
    return (
        <Doorway
            corner={<Button kind="text" icon="globe" label={other.name} onPress={other.choose} />}
            title={t('common.appName')}
            subtitle={t('common.motto')}
        >
            <ActionForm
                schema={codeRequest}
                service={sendSignInCode}
                options={options}
                toInput={(values) => ({ ...values, language })}
            >
                {({ action, submitButton }) => (
                    <>
                        <FormText
                            name="phone"
                            label={t('account.phone')}
                            prefix="+86"
                            inputMode="tel"
                            autoComplete="tel"
                            onSubmitEditing={() => submitButton.onPress()}
                        />
                        <Callout tone="bad" message={action.refusal?.details.field ? null : action.error} />
                        <Button label={t('account.code.send')} {...submitButton} />
                    </>
                )}
            </ActionForm>
            <View>
                <AppText kind="caption" centred>
                    {t('account.signIn.note')}
                </AppText>
                <Button
                    kind="text"
                    label={t('account.privacy.title')}
                    onPress={() => navigation.navigate('Privacy')}
                />
                <SupportButton />
            </View>
        </Doorway>
    );
};

export default SignInScreen;
