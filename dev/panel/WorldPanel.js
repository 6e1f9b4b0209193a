// What both phones share: the clock, the texted codes, the operator's queue and the payout provider.
import { chinaDate, chinaTime, DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/dates.js';

const JUMPS = { '+15 min': 15 * MINUTE_MS, '+1 h': HOUR_MS, '+8 h': 8 * HOUR_MS, '+1 day': DAY_MS };

const WorldPanel = ({ world, ask }) => (
    <aside aria-label="Development panel">
        <h1>工道 Gongdao</h1>
        <p>Pick a sample account above a phone, or type any mobile number and read its code here.</p>

        <h2>Clock, in China</h2>
        <output>
            {chinaDate(world.now)} {chinaTime(world.now)}
        </output>
        <div className="buttons">
            {Object.entries(JUMPS).map(([label, ms]) => (
                <button key={label} onClick={() => ask('advance', { ms })}>
                    {label}
                </button>
            ))}
        </div>

        <h2>Texts</h2>
        {world.texts.length === 0 ? <p>None yet.</p> : null}
        <ul aria-label="Texts">
            {world.texts.map(({ phone, template, params }, index) => (
                <li key={index}>
                    {phone} <strong>{params.code ?? template}</strong>
                </li>
            ))}
        </ul>

        <h2>Back office</h2>
        <p>
            <a href="/office.html?sample" target="_blank">
                Open it as the sample operator
            </a>
            , or{' '}
            <a href="/office.html" target="_blank">
                sign in
            </a>{' '}
            as {world.operatorEmail} with the passcode that is mailed here.
        </p>
        <ul aria-label="Mail">
            {world.mails.map(({ subject, text, passcode }, index) => (
                <li key={index}>
                    <details>
                        <summary>{passcode ? <strong>{passcode}</strong> : subject}</summary>
                        <p className="mail">{text}</p>
                    </details>
                </li>
            ))}
        </ul>

        <h2>Waiting for verification</h2>
        {world.verifications.length === 0 ? <p>Nobody is waiting.</p> : null}
        <ul aria-label="Waiting for verification">
            {world.verifications.map(({ id, label }) => (
                <li key={id}>
                    {label} <button onClick={() => ask('approve', { id })}>Approve</button>
                </li>
            ))}
        </ul>

        <h2>Payout provider</h2>
        <button disabled={world.nextPayoutFails} onClick={() => ask('fail-next-payout')}>
            {world.nextPayoutFails ? 'The next payout will fail' : 'Make the next payout fail'}
        </button>
    </aside>
);

export default WorldPanel;
