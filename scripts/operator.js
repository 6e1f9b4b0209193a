// Grants, revokes and lists the operator role, with an administrator's own Google credentials.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { checkInput } from '../functions/domain/schemas/check.js';
import { LANGUAGES } from '../functions/domain/schemas/fields.js';
import { mailAddress } from '../functions/domain/schemas/operator.js';
import { grantOperator, listOperators, revokeOperator } from '../functions/src/operator/role.js';

const USAGE =
    'Usage: npm run operator -- --project ID (grant EMAIL [--language zh|en] | revoke EMAIL | list)';

const fail = (message) => {
    console.error(message);
    process.exit(1);
};

const addressOf = (typed) =>
    checkInput(mailAddress, typed).value ?? fail(typed ? `${typed} is not an e-mail address.` : USAGE);

const COMMANDS = {
    async grant({ typed, language }, server) {
        const { email } = await grantOperator({ email: addressOf(typed), language }, server);
        return `${email} is an operator.`;
    },
    revoke: async ({ typed }, server) =>
        (await revokeOperator(addressOf(typed), server))
            ? `${typed} is no longer an operator.`
            : fail(`${typed} was not an operator.`),
    list: async (_, server) =>
        (await listOperators(server)).map(({ email, language }) => `${email}\t${language}`).join('\n') ||
        'There are no operators.',
};

const readArguments = () => {
    const options = { project: { type: 'string' }, language: { type: 'string', default: 'zh' } };
    try {
        return parseArgs({ options, allowPositionals: true });
    } catch {
        return fail(USAGE);
    }
};

const {
    values: { project: projectId, language },
    positionals: [command, typed, ...extra],
} = readArguments();
if (!projectId || !Object.hasOwn(COMMANDS, command) || !LANGUAGES.includes(language) || extra.length > 0) {
    fail(USAGE);
}
initializeApp({ projectId });
console.log(
    await COMMANDS[command](
        { typed, language },
        { db: getFirestore(), auth: getAuth(), clock: { now: Date.now } },
    ),
);
