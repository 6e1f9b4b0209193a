// Two pretend phones, beside the panel that controls their world.
import { useCallback, useEffect, useState } from 'react';
import PhoneStand from './PhoneStand.js';
import WorldPanel from './WorldPanel.js';

const POLL_MS = 1000;

const Workbench = () => {
    const [world, setWorld] = useState(null);
    const refresh = useCallback(async () => setWorld(await (await fetch('/panel/world')).json()), []);

    useEffect(() => {
        refresh();
        const timer = setInterval(refresh, POLL_MS);
        return () => clearInterval(timer);
    }, [refresh]);

    const ask = async (action, input = {}) => {
        const response = await fetch(`/panel/${action}`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify(input),
        });
        await refresh();
        return response.json();
    };

    return world ? (
        <main>
            <WorldPanel world={world} ask={ask} />
            <PhoneStand name="Left phone" world={world} ask={ask} />
            <PhoneStand name="Right phone" world={world} ask={ask} />
        </main>
    ) : null;
};

export default Workbench;
