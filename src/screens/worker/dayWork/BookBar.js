// Books a job in one tap, and opens its contract. `onClosed` hears that only applying is possible after all.
import { useNavigation } from '@react-navigation/native';
import ClashWarning from '../../../components/dayWork/ClashWarning.js';
import { ActionButton, AppText } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { bookJob } from '../../../services/dayWork.service.js';

const BookBar = ({ job, values, fromTomorrow, onClosed }) => {
    const { t, format, language } = useWords();
    const navigation = useNavigation();
    const book = useAction(bookJob, {
        verified: true,
        onDone: ({ contractId }) => navigation.isFocused() && navigation.navigate('Contract', { contractId }),
        onRefused: ({ reason }) => reason === 'booking-closed' && onClosed(),
    });
    const kind = job.flexible ? 'days' : 'steady';
    const when = { days: format.period([values.startDate, values.endDate]), date: values.startDate };
    return (
        <>
            <ClashWarning brief values={values} employerId={job.employerId} />
            <AppText kind="detail" centred>
                {book.disabled ? t('common.needsSignal') : t(`dayWork.book.${kind}.about`, when)}
            </AppText>
            <ActionButton
                icon="zap"
                action={book}
                input={{ jobId: job.id, language, fromTomorrow }}
                label={t(`dayWork.book.${kind}.button`)}
            />
        </>
    );
};

export default BookBar;
