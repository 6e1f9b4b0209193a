// Dials the platform's staff. The number is in the label too, for a tablet that cannot dial.
import { StyleSheet } from 'react-native';
import { useBackend, useDevice } from '../../context/OutsideContext.js';
import { useWords } from '../../hooks/useWords.js';
import { announce } from '../../utils/announce.js';
import { unbroken } from '../../utils/unbroken.js';
import { Button, Item } from '../ui/index.js';

const SupportButton = ({ row }) => {
    const { t } = useWords();
    const { supportPhone: phone } = useBackend();
    const { openAddress } = useDevice();
    const dial = () =>
        openAddress(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
            announce('bad', t('account.support.cannotDial', { phone })),
        );
    return row ? (
        <Item icon="phone" title={t('account.support.title')} detail={phone} onPress={dial} />
    ) : (
        <Button
            kind="text"
            icon="phone"
            label={t('account.support.call', { phone: unbroken(phone) })}
            onPress={dial}
            style={styles.button}
        />
    );
};

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });

export default SupportButton;
