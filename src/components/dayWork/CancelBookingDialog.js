// Cancels the days of one booking from `firstDay` on.
import { laterOf } from '@gongdao/functions/domain/dates.js';
import { cancelBookingInput } from '@gongdao/functions/domain/schemas/dayWork.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { cancelBooking } from '../../services/dayWork.service.js';
import { FormDialog, FormText } from '../form/index.js';
import { AppText } from '../ui/index.js';

const CancelBookingDialog = ({
    open,
    onClose,
    employment: { id: contractId, startDate, endDate },
    firstDay,
}) => {
    const { t, format } = useWords();
    const { role } = useAccount();
    const days = format.period([laterOf(firstDay, startDate), endDate]);
    return (
        <FormDialog
            open={open}
            onClose={onClose}
            title={t('dayWork.cancel.title', { days })}
            label={t('dayWork.cancel.confirm')}
            tone="bad"
            schema={cancelBookingInput}
            service={cancelBooking}
            initialValues={{ contractId }}
            options={{ success: t('dayWork.cancel.done') }}
        >
            <AppText tone="secondary">{t(`dayWork.cancel.message.${role}`)}</AppText>
            <FormText name="reason" label={t('common.reason')} optional multiline />
        </FormDialog>
    );
};

export default CancelBookingDialog;
