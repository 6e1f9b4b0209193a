// Fills a template in. The result is plain text, and what people typed is never read as a template.
import { createHash } from 'node:crypto';
import Mustache from 'mustache';
import { yuanInCapitals } from '../../domain/contracts/capitals.js';
import { hasPayMonth } from '../../domain/contracts/kinds.js';
import { addDays, MINUTE_MS } from '../../domain/dates.js';
import { shiftLengthOf } from '../../domain/jobs/shiftHours.js';
import { formatYuan } from '../../domain/money.js';
import { varsOf, WORDINGS } from './templates/index.js';

const A_SUNDAY = '2023-01-01';

export const hashOfText = (text) => createHash('sha256').update(text, 'utf8').digest('hex');

const variablesOf = ({ values, company, workerName, replaced }) => {
    const { payType, payCycle, payday, wageFen } = values;
    const written = (date, style = { dateStyle: 'long' }) =>
        new Date(date).toLocaleDateString(WORDINGS[values.language].locale, { ...style, timeZone: 'UTC' });
    const minutes = shiftLengthOf(values) / MINUTE_MS;
    return {
        ...values,
        ...company,
        workerName,
        startDate: written(values.startDate),
        endDate: written(values.endDate),
        replacedStartDate: replaced ? written(replaced.startDate) : '',
        overnight: values.shiftEnd <= values.shiftStart,
        shiftHours: Math.floor(minutes / 60),
        shiftMinutes: minutes % 60,
        wage: formatYuan(wageFen),
        wageInCapitals: yuanInCapitals(wageFen),
        hourly: payType === 'hourly',
        daily: payType === 'daily',
        monthly: payType === 'monthly',
        piece: payType === 'piece',
        hasPayMonth: hasPayMonth(values),
        paidEachMonth: payCycle === 'month',
        paidEachWeek: payCycle === 'week',
        paidEachDay: payCycle === 'day',
        payday:
            payCycle === 'week' ? written(addDays(A_SUNDAY, payday), { weekday: 'long' }) : (payday ?? ''),
        // A blank line would start a section of its own.
        extraTerms: values.extraTerms.replace(/\s*\n\s*/g, '\n'),
    };
};

export const contractText = (template, facts) => {
    const variables = variablesOf(facts);
    // Mustache would leave a blank in the contract.
    const missing = varsOf(template.bodyWithVars).filter((name) => variables[name] == null);
    if (missing.length > 0) {
        throw new Error(`The template "${template.name}" has no value for ${missing.join(', ')}`);
    }
    return Mustache.render(template.bodyWithVars, variables, {}, { escape: String }).trim();
};
