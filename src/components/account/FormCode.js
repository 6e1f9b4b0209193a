// A form's field for a fresh code, with the button that texts it: by default to the user's own number.
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { sendOwnCode } from '../../services/account.service.js';
import { gap } from '../../theme/look.js';
import { spacedPhone } from '../../utils/spacedPhone.js';
import { useFormField } from '../form/index.js';
import CodeField from './CodeField.js';
import SendCodeButton from './SendCodeButton.js';

const FormCode = ({ name, label, service = sendOwnCode, ...button }) => {
    const { t } = useWords();
    const phone = spacedPhone(useAccount().profile.phone);
    return (
        <View style={styles.field}>
            <CodeField {...useFormField(name)} label={label ?? t('account.code.for', { phone })} />
            <SendCodeButton service={service} {...button} />
        </View>
    );
};

const styles = StyleSheet.create({ field: { gap: gap.md } });

export default FormCode;
