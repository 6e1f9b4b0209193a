// One pretend phone, under its own controls: who holds it, where it is, and whether it has signal.
import { useEffect, useRef, useState } from 'react';
import { metresNorthOf, SHENZHEN } from '../actors/places.js';
import Tray from './Tray.js';

const WHEREABOUTS = {
    'At the site': {},
    '80 m away': { metres: 80 },
    '120 m away': { metres: 120 },
    'Poor accuracy': { accuracyM: 300 },
    Mocked: { mocked: true },
};

const PhoneStand = ({ name, world, ask }) => {
    const frame = useRef(null);
    const [handset, setHandset] = useState(null);
    const [whereabouts, setWhereabouts] = useState('At the site');
    const [siteId, setSiteId] = useState('');
    const [offline, setOffline] = useState(false);

    const uid = handset?.uid() ?? '';
    const employerIds = world.accounts.find((account) => account.uid === uid)?.employerIds ?? [];
    const sites = world.sites.filter(({ employerId }) => employerIds.includes(employerId));
    const site = sites.find(({ id }) => id === siteId) ?? sites[0];
    const { lat, lng } = site ?? SHENZHEN;
    const { offsetMs } = world.clock;

    useEffect(() => {
        const { metres = 0, accuracyM = 10, mocked = false } = WHEREABOUTS[whereabouts];
        handset?.set({ position: { ...metresNorthOf({ lat, lng }, metres), accuracyM, mocked } });
    }, [handset, lat, lng, whereabouts]);
    useEffect(() => void handset?.set({ signal: !offline }), [handset, offline]);
    useEffect(() => void handset?.set({ clock: { offsetMs } }), [handset, offsetMs]);

    const signInAs = async (next) =>
        next ? handset.signIn((await ask('token', { uid: next })).token) : handset.signOut();

    return (
        <section className="stand" aria-label={name}>
            <div className="controls">
                <select
                    className="wide"
                    aria-label="Signed in as"
                    value={uid}
                    disabled={!handset}
                    onChange={({ target }) => signInAs(target.value)}
                >
                    <option value="">Sign in as…</option>
                    {world.accounts.map((account) => (
                        <option key={account.uid} value={account.uid}>
                            {account.label}
                        </option>
                    ))}
                </select>
                <label>
                    <input
                        type="checkbox"
                        checked={offline}
                        onChange={({ target }) => setOffline(target.checked)}
                    />{' '}
                    Offline
                </label>
                <select
                    className="wide"
                    aria-label="Site"
                    value={site?.id ?? ''}
                    disabled={!site}
                    onChange={({ target }) => setSiteId(target.value)}
                >
                    {site ? null : <option value="">No site: in Shenzhen</option>}
                    {sites.map(({ id, name: siteName, radiusM }) => (
                        <option key={id} value={id}>
                            {siteName} · {radiusM} m
                        </option>
                    ))}
                </select>
                <select
                    aria-label="Position"
                    value={whereabouts}
                    onChange={({ target }) => setWhereabouts(target.value)}
                >
                    {Object.keys(WHEREABOUTS).map((option) => (
                        <option key={option}>{option}</option>
                    ))}
                </select>
            </div>
            <Tray handset={handset} />
            <iframe
                ref={frame}
                title={name}
                allow="camera; microphone"
                src={`/phone.html?${new URLSearchParams({ name: `${name} ${world.id}`, world: JSON.stringify(world.address) })}`}
                onLoad={() => setHandset(frame.current.contentWindow.handset)}
            />
        </section>
    );
};

export default PhoneStand;
