// The unpaid work behind "earned so far" with one employer, and the shifts that do not count yet.
import { standingAt } from '@gongdao/functions/domain/attendance/shifts.js';
import MenuItem from '../../../components/home/MenuItem.js';
import AmountCard from '../../../components/money/AmountCard.js';
import WorkTrace from '../../../components/money/WorkTrace.js';
import { Figures, Guidance, Loaded, Page, Section, StatusDot } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useOwnEarnedIn } from '../../../hooks/useEarned.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';

const EarnedSoFarScreen = ({ route }) => {
    const { crewId } = route.params;
    const { t, format } = useWords();
    const now = useNow();
    return (
        <Loaded page read={useOwnEarnedIn(useAccount().uid, crewId)}>
            {({ crew, earnedFen, owedFen, capFen, earnings, waitingShifts }) => (
                <Page>
                    <AmountCard
                        label={crew.companyName}
                        fen={earnedFen}
                        caption={t('wallet.beforeDeductions')}
                    />
                    <Figures
                        figures={[
                            { label: t('wallet.owed'), value: format.money(owedFen) },
                            { label: t('wallet.available'), value: format.money(capFen) },
                        ]}
                    />
                    <Section title={t('wallet.notCounted')} note={t('wallet.notCountedNote')}>
                        {waitingShifts.map((shift) => (
                            <MenuItem
                                key={shift.id}
                                to="WorkCalendar"
                                params={{ crewId, date: shift.date }}
                                title={format.weekday(shift.date)}
                                status={
                                    <StatusDot
                                        tone="wait"
                                        label={t(`attendance.standings.${standingAt(shift, now)}`)}
                                    />
                                }
                            />
                        ))}
                    </Section>
                    <WorkTrace earnings={earnings} crewId={crewId} />
                    {earnings.length + waitingShifts.length === 0 ? (
                        <Guidance
                            icon="clock"
                            title={t('wallet.noUnpaid.title')}
                            message={t('wallet.noUnpaid.message')}
                        />
                    ) : null}
                </Page>
            )}
        </Loaded>
    );
};

export default EarnedSoFarScreen;
