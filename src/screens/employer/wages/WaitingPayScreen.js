// The days that were not paid at check-out, each with why and the way to settle it.
import { useState } from 'react';
import AmountItem from '../../../components/money/AmountItem.js';
import { Button, Initials, LiveList, Page, StatusDot } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { waitingWorkersOf } from '../../../services/wages.service.js';
import WaitingDayDialog from './WaitingDayDialog.js';

const daysOf = ({ id: crewId, workerId, workerName, waitingDays }) =>
    waitingDays.map((day) => ({ ...day, id: `${crewId} ${day.date}`, crewId, workerId, workerName }));

const WaitingPayScreen = ({ navigation }) => {
    const { t, format } = useWords();
    const list = useList(waitingWorkersOf(useAccount().uid));
    const days = list.rows.flatMap(daysOf);
    const [{ day: chosen, open }, show] = useState({});
    const payMany = (
        <Button label={t('wages.waiting.payMany')} onPress={() => navigation.navigate('PayrollSetup')} />
    );
    return (
        <Page fixed footer={days.length > 1 ? payMany : null}>
            <LiveList
                list={list}
                rows={days}
                renderRow={(day) => (
                    <AmountItem
                        leading={<Initials name={day.workerName} />}
                        title={day.workerName}
                        detail={format.day(day.date)}
                        fen={day.amountFen || null}
                        valueKind="strong"
                        status={<StatusDot tone="wait" label={t(`wages.waits.${day.reason}.name`)} />}
                        onPress={() => show({ day, open: true })}
                    />
                )}
                empty={{
                    icon: 'check-circle',
                    title: t('wages.waiting.emptyTitle'),
                    message: t('wages.waiting.emptyMessage'),
                }}
            />
            {chosen ? (
                <WaitingDayDialog day={chosen} open={open} onClose={() => show({ day: chosen })} />
            ) : null}
        </Page>
    );
};

export default WaitingPayScreen;
