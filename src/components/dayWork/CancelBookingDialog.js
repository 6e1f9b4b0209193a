// Cancels the days of one booking from `firstDay` on, or from a later day that is picked.
import { laterOf } from '@gongdao/functions/domain/dates.js';
import { cancelBookingInput } from '@gongdao/functions/domain/schemas/dayWork.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { cancelBooking } from '../../services/dayWork.service.js';
import { FormDate, FormDialog, FormText } from '../form/index.js';
import { AppText } from '../ui/index.js';

const CancelBookingDialog = ({
    open,
    onClose,
    employment: { id: contractId, startDate, endDate },
    firstDay,
}) => {
    const { t } = useWords();
    const { role } = useAccount();
    const earliest = laterOf(firstDay, startDate);
    return (
        <FormDialog
            open={open}
            onClose={onClose}
            title={
                earliest < endDate ? t('dayWork.cancel.open') : t('dayWork.cancel.title', { date: endDate })
            }
            label={t('dayWork.cancel.confirm')}
            tone="bad"
            schema={cancelBookingInput}
            service={cancelBooking}
            initialValues={{ contractId, from: earliest }}
            options={{ success: t('dayWork.cancel.done') }}
        >
            <AppText tone="secondary">{t(`dayWork.cancel.message.${role}`)}</AppText>
            {earliest < endDate ? (
                <FormDate
                    name="from"
                    label={t('dayWork.cancel.from')}
                    hint={t('dayWork.cancel.fromHint', { date: endDate })}
                    min={earliest}
                    max={endDate}
                />
            ) : null}
            <FormText name="reason" label={t('common.reason')} optional multiline />
        </FormDialog>
    );
};

export default CancelBookingDialog;
