// A pretend phone's notifications. Clicking one taps it.
import { useEffect, useState } from 'react';

const Tray = ({ handset }) => {
    const [tray, setTray] = useState([]);
    useEffect(() => handset?.follow('tray', setTray), [handset]);
    return (
        <ul className="tray" aria-label="Notifications">
            {tray.map(({ id, title, body }) => (
                <li key={id}>
                    <button onClick={() => handset.tapNotification(id)}>
                        <strong>{title}</strong> {body}
                    </button>
                </li>
            ))}
        </ul>
    );
};

export default Tray;
