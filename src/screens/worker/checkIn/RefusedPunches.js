// Queued punches that the server refused. Each stays, with its reason, until the worker asks for a
// correction or removes it.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import CorrectionDialog from '../../../components/attendance/CorrectionDialog.js';
import { AppText, Button, ButtonBar, ConfirmDialog, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useWords } from '../../../hooks/useWords.js';
import { dropPunches, isRefused } from '../../../store/punchQueue.js';
import { gap } from '../../../theme/look.js';
import PunchItem from './PunchItem.js';

// A check-in that is refused takes its check-out with it, and one request mends both.
const RefusedShift = ({ punches }) => {
    const { t } = useWords();
    const { uid } = useAccount();
    const dispatch = useDispatch();
    const online = useOnline();
    const [dialog, setDialog] = useState(null);
    const [{ employerId, date, shiftId, reason, site }] = punches;
    const timeOf = (wanted) => punches.find(({ type }) => type === wanted)?.at;
    const remove = () => dispatch(dropPunches(uid, (punch) => isRefused(punch) && punch.shiftId === shiftId));
    const close = () => setDialog(null);
    return (
        <>
            <Section title={t('checkIn.refused.title')}>
                {punches.map((punch) => (
                    <PunchItem key={punch.id} punch={punch} />
                ))}
                <View style={styles.remedy}>
                    <AppText tone="bad">
                        {t([`checkIn.refused.reasons.${reason}`, 'checkIn.refused.reasons.other'])}
                    </AppText>
                    <ButtonBar>
                        <Button
                            kind="outlined"
                            tone="text"
                            label={t('checkIn.refused.remove')}
                            onPress={() => setDialog('remove')}
                        />
                        <Button
                            kind="outlined"
                            label={t('attendance.ask.title')}
                            disabled={!online}
                            onPress={() => setDialog('ask')}
                        />
                    </ButtonBar>
                </View>
            </Section>
            <CorrectionDialog
                open={dialog === 'ask'}
                onClose={close}
                onDone={remove}
                employerId={employerId}
                date={date}
                inAt={timeOf('in')}
                outAt={timeOf('out')}
                reason={t('checkIn.refused.request', { name: site.name })}
            />
            <ConfirmDialog
                open={dialog === 'remove'}
                onClose={close}
                title={t('checkIn.refused.removeTitle')}
                message={t('checkIn.refused.removeMessage')}
                label={t('checkIn.refused.remove')}
                tone="bad"
                service={remove}
                options={{ offline: true }}
            />
        </>
    );
};

const RefusedPunches = ({ punches }) => {
    const refused = punches.filter(isRefused);
    return [...new Set(refused.map(({ shiftId }) => shiftId))].map((id) => (
        <RefusedShift key={id} punches={refused.filter(({ shiftId }) => shiftId === id)} />
    ));
};

const styles = StyleSheet.create({ remedy: { gap: gap.md, padding: gap.lg } });

export default RefusedPunches;
