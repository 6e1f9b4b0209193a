// An outlined red button that asks before it acts. The other props are those of ConfirmDialog.
import { useState } from 'react';
import Button from './Button.js';
import ConfirmDialog from './ConfirmDialog.js';

const ConfirmButton = ({ buttonLabel, style, ...question }) => {
    const [asking, setAsking] = useState(false);
    return (
        <>
            <Button
                kind="outlined"
                tone="bad"
                label={buttonLabel}
                onPress={() => setAsking(true)}
                style={style}
            />
            <ConfirmDialog {...question} tone="bad" open={asking} onClose={() => setAsking(false)} />
        </>
    );
};

export default ConfirmButton;
