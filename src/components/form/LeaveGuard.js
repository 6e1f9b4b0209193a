// Asks before a screen with unsent changes is left. `sent` is a ref, since a form leaves the moment it is sent.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords.js';
import { AppText, BottomDialog, Button, ButtonBar } from '../ui/index.js';

const LeaveGuard = ({ dirty, sent }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState(null);
    usePreventRemove(dirty, ({ data }) =>
        sent.current ? navigation.dispatch(data.action) : setLeaving(data.action),
    );
    const stay = () => setLeaving(null);
    const footer = (
        <ButtonBar>
            <Button
                kind="outlined"
                tone="bad"
                label={t('common.unsaved.leave')}
                onPress={() => navigation.dispatch(leaving)}
            />
            <Button label={t('common.unsaved.stay')} onPress={stay} />
        </ButtonBar>
    );
    return (
        <BottomDialog open={leaving} onClose={stay} title={t('common.unsaved.title')} footer={footer}>
            <AppText tone="secondary">{t('common.unsaved.message')}</AppText>
        </BottomDialog>
    );
};

export default LeaveGuard;
