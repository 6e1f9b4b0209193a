// Unpaid wages by payday, each a tap from its run, and the pay record that seekers see.
import { totalOf } from '@gongdao/functions/domain/pay/earnings.js';
import AmountCard from '../../../components/money/AmountCard.js';
import { Callout, Guidance, Loaded, Page, Section } from '../../../components/ui/index.js';
import PayRecord from '../../../components/wages/PayRecord.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { wagesDueOf } from '../../../services/wages.service.js';
import { dotted } from '../../../utils/dotted.js';
import PaydayItem from './PaydayItem.js';
import { useDraftOpener } from './useDraftOpener.js';

const PAYDAYS_SHOWN = 30;

const NothingDue = () => {
    const { t } = useWords();
    return (
        <Guidance icon="calendar" title={t('wages.due.empty.title')} message={t('wages.due.empty.message')} />
    );
};

const WagesDue = ({ due: { employerId, paydays, countedAt, outdated } }) => {
    const { t, format } = useWords();
    const draft = useDraftOpener();
    return (
        <Page>
            <AmountCard
                label={t('wages.due.total')}
                fen={totalOf(paydays)}
                caption={t('wages.due.countedAt', { countedAt })}
            />
            <Callout
                icon="refresh-cw"
                message={draft.busy ? t('wages.due.drafting') : outdated && t('wages.due.recounting')}
            />
            <Section
                title={t('wages.due.paydays')}
                note={t(draft.disabled ? 'wages.due.offline' : 'wages.due.note')}
            >
                {paydays.slice(0, PAYDAYS_SHOWN).map((due) => (
                    <PaydayItem
                        key={due.payday}
                        due={due}
                        detail={dotted(
                            format.period([due.first, due.last]),
                            t('payroll.workers', { count: due.workerCount }),
                        )}
                        disabled={draft.disabled || draft.busy}
                        onPress={() => draft.run({ periodStart: due.first, periodEnd: due.last })}
                    />
                ))}
            </Section>
            {paydays.length === 0 ? <NothingDue /> : null}
            <PayRecord employerId={employerId} title={t('wages.record.yours')} />
        </Page>
    );
};

const WagesDueScreen = () => {
    const read = useValue(wagesDueOf(useAccount().uid));
    // Nothing is counted for an employer until someone has worked.
    return read.value === null ? (
        <Page>
            <NothingDue />
        </Page>
    ) : (
        <Loaded page read={read}>
            {(due) => <WagesDue due={due} />}
        </Loaded>
    );
};

export default WagesDueScreen;
