// People who sign in, choose a role and are verified, all through the real calls.
import '../server/stayLocal.js';
import { readPhone } from '../../functions/domain/identity/phone.js';
import { PHOTO_SLOTS } from '../../functions/domain/identity/verification.js';
import { operatorToken } from '../../functions/src/operator/passcodes.js';
import { grantOperator } from '../../functions/src/operator/role.js';
import { newCreditCode, newIdNumber, newPhoneNumber, TINY_PHOTO } from './identities.js';
import { callerIn, personWithToken } from './person.js';

// The person's `phone` is as the profile has it: +86….
export const signIn = async (world, typed = newPhoneNumber()) => {
    const phone = readPhone(typed);
    const visitor = callerIn(world);
    await visitor.call('accounts.sendCode', { phone: typed, language: 'zh' });
    const { token } = await visitor.call('accounts.signIn', {
        phone: typed,
        code: world.sms.lastCodeFor(phone),
    });
    return { ...(await personWithToken(world, token)), phone };
};

export const SAMPLE_OPERATOR = 'operator@example.com';

// Not by mailed passcode, since that session would end when the clock is moved on a day.
export const newOperator = async (world, { email = SAMPLE_OPERATOR, language = 'zh' } = {}) => {
    const grant = await grantOperator({ email, language }, world.server);
    const token = await operatorToken(grant, Number.MAX_SAFE_INTEGER, world.server);
    return { ...(await personWithToken(world, token)), email };
};

const operators = new WeakMap();

const operatorOf = (world) => {
    if (!operators.has(world)) {
        operators.set(world, newOperator(world));
    }
    return operators.get(world);
};

const uploadPhotos = async (person, kind) => {
    for (const slot of PHOTO_SLOTS[kind]) {
        await person.upload(
            'verificationPhoto',
            { slot, consent: true },
            person.photos?.[slot] ?? TINY_PHOTO,
        );
    }
};

// These two leave a verification waiting, and return the operator's input that approves it.
export const submitPerson = async (person) => {
    const { uid, name: legalName, idNumber } = person;
    await uploadPhotos(person, 'person');
    const sent = await person.call('accounts.submitPerson', { legalName, idNumber });
    return { ...sent, uid, idNumber, verdict: 'approve' };
};

export const submitCompany = async (employer) => {
    const { uid, companyName, address, creditCode } = employer;
    await uploadPhotos(employer, 'company');
    const sent = await employer.call('accounts.submitCompany', { companyName, address, creditCode });
    return { ...sent, uid, verdict: 'approve' };
};

// Decides what someone sent from the screens. Approving a person takes their `idNumber`.
export const decideWaiting = async (world, kind, { uid, verdict = 'approve', ...decision }) => {
    const operator = await operatorOf(world);
    const queue = await operator.call('operator.waitingVerifications', { kind, limit: 1000 });
    const { submissionId } = queue.find((waiting) => waiting.uid === uid);
    const call = kind === 'person' ? 'operator.decidePerson' : 'operator.decideCompany';
    return operator.call(call, { uid, submissionId, verdict, ...decision });
};

const newMember = async (world, role, { phone, verified = true, language = 'zh', ...facts }) => {
    const person = {
        ...(await signIn(world, phone)),
        ...facts,
        role,
        idNumber: facts.idNumber ?? newIdNumber(),
    };
    await person.call('accounts.chooseRole', { role, language });
    if (verified) {
        const operator = await operatorOf(world);
        await operator.call('operator.decidePerson', await submitPerson(person));
        if (role === 'employer') {
            await operator.call('operator.decideCompany', await submitCompany(person));
        }
    }
    return person;
};

// Both also take `phone`, `idNumber`, `language`, `verified` and `photos` ({ front, back, licence }).
export const newSeeker = (world, { name = '王建国', ...rest } = {}) =>
    newMember(world, 'seeker', { name, ...rest });

export const newEmployer = (
    world,
    {
        name = '陈志远',
        companyName = '深圳宏达建筑劳务有限公司',
        address = '深圳市宝安区新安街道创业一路88号',
        creditCode = newCreditCode(),
        ...rest
    } = {},
) => newMember(world, 'employer', { name, companyName, address, creditCode, ...rest });
