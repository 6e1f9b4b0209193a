// Either party names the last day of work. `crew` is their crew record.
import { earliestEndFor } from '@gongdao/functions/domain/contracts/terms.js';
import { laterOf } from '@gongdao/functions/domain/dates.js';
import { endEmploymentInput } from '@gongdao/functions/domain/schemas/contracts.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useToday } from '../../hooks/useNow.js';
import { useWords } from '../../hooks/useWords.js';
import { endEmployment } from '../../services/contracts.service.js';
import { FormDate, FormDialog, FormText } from '../form/index.js';
import { AppText, Callout } from '../ui/index.js';

const EndEmploymentDialog = ({ open, onClose, crew }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const earliest = earliestEndFor(crew, useToday());
    const { workerName, companyName } = crew;
    return (
        <FormDialog
            open={open}
            onClose={onClose}
            title={t(`contracts.end.title.${role}`)}
            label={t(`contracts.end.confirm.${role}`)}
            tone="bad"
            schema={endEmploymentInput}
            service={endEmployment}
            initialValues={{ crewId: crew.id, lastDate: earliest }}
            options={{ success: t('contracts.end.done') }}
        >
            {({ values }) => (
                <>
                    <AppText tone="secondary">
                        {t(`contracts.end.message.${role}`, { workerName, companyName })}
                    </AppText>
                    <FormDate
                        name="lastDate"
                        label={t('contracts.end.lastDate')}
                        min={earliest}
                        max={laterOf(earliest, crew.lastDate)}
                    />
                    {crew.terms.some(({ startDate }) => startDate > values.lastDate) ? (
                        <Callout tone="wait" message={t('contracts.end.cancelsLater')} />
                    ) : null}
                    <FormText name="reason" label={t('common.reason')} optional multiline />
                </>
            )}
        </FormDialog>
    );
};

export default EndEmploymentDialog;
