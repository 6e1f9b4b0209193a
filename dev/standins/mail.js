// A local SMTP server, which keeps the mails for people and tests to read.
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../server/project.js';
import { DEV_SECRET } from '../server/settings.js';

export const startMailStandIn = async () => {
    const mail = {
        received: [],
        down: false,
        sentTo: (address) => mail.received.filter(({ to }) => to === address),
        lastPasscodeFor: (address) => mail.sentTo(address).findLast(({ passcode }) => passcode)?.passcode,
    };
    const keep = async (stream, { envelope }) => {
        const { subject, text } = await PostalMime.parse(await buffer(stream));
        const passcode = /[\dA-F]{4}(-[\dA-F]{4}){3}/.exec(text)?.[0];
        mail.received.push({ to: envelope.rcptTo[0].address, subject, text, passcode });
    };
    const smtp = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        allowInsecureAuth: true,
        disableReverseLookup: true,
        closeTimeout: 1,
        onAuth: ({ username, password }, session, answer) =>
            password === DEV_SECRET && !mail.down
                ? answer(null, { user: username })
                : answer(new Error('Refused')),
        onData: (stream, session, answer) => keep(stream, session).then(() => answer(), answer),
    });
    // A server that is killed mid-mail resets its connection.
    smtp.on('error', () => {});
    await once(smtp.listen(0, HOST), 'listening');
    return { mail, port: smtp.server.address().port, stop: () => smtp.close() };
};
