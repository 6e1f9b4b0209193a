// The proof of signing: the signature, its time, and the hash of the text.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { Image, StyleSheet } from 'react-native';
import { Item, Section } from '../../../components/ui/index.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { signatureOn } from '../../../services/contracts.service.js';

const SignatureRecord = ({ contract: { id, workerName, signedAt, docHash } }) => {
    const { t, format } = useWords();
    const { value: uri } = useValue(signatureOn(id));
    const label = t('contracts.signature.of', { workerName });
    return (
        <Section title={t('contracts.signature.title')} note={t('contracts.signature.hashNote')}>
            <Item
                title={workerName}
                detail={`${format.date(chinaDate(signedAt))} ${format.time(signedAt)}`}
                trailing={
                    uri ? (
                        <Image
                            source={{ uri }}
                            accessible
                            aria-label={label}
                            resizeMode="contain"
                            style={styles.signature}
                        />
                    ) : null
                }
            />
            <Item title={t('contracts.signature.hash')} detail={docHash.match(/.{8}/g).join(' ')} />
        </Section>
    );
};

const styles = StyleSheet.create({ signature: { width: 120, height: 64 } });

export default SignatureRecord;
