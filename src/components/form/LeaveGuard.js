// Asks before a screen with unsent changes is left. `sent` is a ref, since a form leaves the moment it is sent.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import UnsavedDialog from './UnsavedDialog.js';

const LeaveGuard = ({ dirty, sent }) => {
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState(null);
    usePreventRemove(dirty, ({ data }) =>
        sent.current ? navigation.dispatch(data.action) : setLeaving(data.action),
    );
    return (
        <UnsavedDialog
            open={leaving}
            onStay={() => setLeaving(null)}
            onLeave={() => navigation.dispatch(leaving)}
        />
    );
};

export default LeaveGuard;
