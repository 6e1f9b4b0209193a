// Choices in the contract form that carry other fields with them.
import { CONTRACT_KINDS } from '@gongdao/functions/domain/contracts/kinds.js';
import { USUAL_PAYDAYS } from '@gongdao/functions/domain/contracts/prefill.js';

const choose = (name, carry) => (form, choice) => {
    const { values } = form.getState();
    if (values[name] !== choice) {
        form.batch(() => {
            form.change(name, choice);
            carry(form, choice, values);
        });
    }
};

// A day's wage must not quietly become an hour's.
export const choosePayType = choose('payType', (form) => form.change('wageFen', undefined));

export const choosePayCycle = choose('payCycle', (form, payCycle) =>
    form.change('payday', USUAL_PAYDAYS[payCycle]),
);

export const chooseKind = choose('kind', (form, kind, { payType, payCycle }) => {
    const { payTypes, payCycles } = CONTRACT_KINDS[kind];
    choosePayType(form, payTypes.includes(payType) ? payType : payTypes[0]);
    choosePayCycle(form, payCycles.includes(payCycle) ? payCycle : payCycles[0]);
});
