// Why one day's pay waits, and its remedy: review the day, top up, or pay it as it stands.
import { useNavigation } from '@react-navigation/native';
import AmountCard from '../../../components/money/AmountCard.js';
import { ActionButton, BottomDialog, Button, ButtonBar, Callout } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { useDraftOpener } from './useDraftOpener.js';

const WaitingDayDialog = ({ day, open, onClose }) => {
    const { t, format } = useWords();
    const navigation = useNavigation();
    const draft = useDraftOpener({ inline: true, onDone: onClose });
    const { crewId, workerId, date, reason } = day;
    const leadsTo = (label, ...route) => ({
        label,
        onPress: () => {
            onClose();
            navigation.navigate(...route);
        },
    });
    const openDay = leadsTo(t('wages.waiting.openDay'), 'WorkCalendar', { crewId, date });
    const remedies = {
        suspect: <Button {...openDay} />,
        wallet: <Button {...leadsTo(t('wallet.topUp.title'), 'TopUp', {})} />,
    };
    const payAsItStands = (
        <>
            <Callout tone="bad" message={draft.error} />
            <ButtonBar>
                <Button kind="outlined" disabled={draft.busy} {...openDay} />
                <ActionButton
                    action={draft}
                    input={{ periodStart: date, periodEnd: date, workerIds: [workerId] }}
                    label={t('wages.waiting.pay')}
                />
            </ButtonBar>
        </>
    );
    return (
        <BottomDialog
            open={open}
            onClose={onClose}
            locked={draft.busy}
            title={day.workerName}
            footer={remedies[reason] ?? payAsItStands}
        >
            <AmountCard label={format.day(date)} fen={day.amountFen || null} />
            <Callout
                tone="wait"
                title={t(`wages.waits.${reason}.name`)}
                message={t(`wages.waits.${reason}.employer`, day)}
            />
        </BottomDialog>
    );
};

export default WaitingDayDialog;
