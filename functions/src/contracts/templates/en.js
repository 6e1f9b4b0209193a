// The English templates, in Mustache. The clauses are shared, and each kind adds what sets it apart.
const FULL_INSURANCE =
    'The Employer enrols the Worker in social insurance and pays into it as the law requires. The Worker’s share is withheld from wages and shown on the payslip.';

const KINDS = {
    'fixed-term': {
        name: 'Fixed-term labour contract',
        term: 'Work after that needs a new contract.',
        hours: 'Work is at most 8 hours a day and 40 a week, with at least one day off each week. The Worker has public holidays and paid annual leave as the law provides.',
        insurance: FULL_INSURANCE,
        ending: 'Ending it follows the grounds and notice that the law sets, with severance pay where that is due.',
    },
    'part-time': {
        name: 'Part-time hourly contract',
        term: 'There is no probation. The Worker may also work for others, if that does not hinder this work.',
        hours: 'Shifts fall within those hours, and come to at most 4 hours a day on average and 24 a week. All other time is the Worker’s own.',
        insurance:
            'The Employer pays for the Worker’s work-injury insurance. Other social insurance follows the rules of the place of work.',
        ending: 'Either party may end the work at any time by telling the other.',
    },
    'short-term': {
        name: 'Short-term work contract',
        term: 'There is no probation, and the contract ends with its term.',
        hours: 'The parties agree the working days within the term. Work is at most 8 hours a day, with at least one day off each week, and public holidays as the law provides.',
        insurance:
            'The Employer arranges work-injury insurance before work begins, and any other social insurance that the law requires.',
        ending: 'A party that needs to end the work early gives notice as the law requires.',
    },
    'piece-work': {
        name: 'Piece-work contract',
        term: 'Work after that needs a new contract.',
        hours: 'Any quota must be one that most workers can meet in 8 hours a day. The Worker has at least one day off each week, and public holidays and paid annual leave as the law provides.',
        insurance: FULL_INSURANCE,
        ending: 'Ending it follows the grounds and notice that the law sets, and finished pieces are paid as usual.',
    },
};

const bodyOf = ({ name, term, hours, insurance, ending }) => `${name}

1. The parties
The Employer: {{companyName}}
Unified social credit code: {{creditCode}}
Address: {{companyAddress}}
Person in charge: {{ownerName}}
The Worker: {{workerName}} (identity verified)

2. Term
This contract runs from {{startDate}} to {{endDate}}. ${term}
{{#replacedStartDate}}
It replaces the parties’ contract that runs from {{replacedStartDate}}. That one ends no later than the day before this one starts, and earlier work is paid at its rate.
{{/replacedStartDate}}

3. Duties and place of work
The Worker’s job: {{jobTitle}}
Place of work: {{workplace}}
A change of job or place needs the consent of both parties.

4. Hours, rest and leave
Working hours are from {{shiftStart}} to {{shiftEnd}}{{#overnight}} the next day{{/overnight}}, with breaks for meals and rest. ${hours}
Overtime is agreed with the Worker, and paid as the law requires.

5. Pay
{{#hourly}}
The wage is {{wage}} ({{wageInCapitals}}) an hour, for the time between checking in and checking out.
{{/hourly}}
{{#daily}}
The wage is {{wage}} ({{wageInCapitals}}) for each day worked.
{{/daily}}
{{#monthly}}
The wage is {{wage}} ({{wageInCapitals}}) a month. Part of a pay month is paid by calendar day.
{{/monthly}}
{{#piece}}
The wage is {{wage}} ({{wageInCapitals}}) a piece, by the Employer’s tallies, which the Worker may check at any time.
{{/piece}}
{{#hasPayMonth}}
A pay month starts on day {{monthStartDay}} of the month.
{{/hasPayMonth}}
{{#paidEachMonth}}
On day {{payday}} of each month the Employer pays for the last full pay month.
{{/paidEachMonth}}
{{#paidEachWeek}}
Each {{payday}} the Employer pays for the week before.
{{/paidEachWeek}}
{{#paidEachDay}}
Each day’s work is paid by the end of the next day.
{{/paidEachDay}}
{{#payAtCheckOut}}
Pay at check-out: a shift is {{shiftHours}} h{{#shiftMinutes}} {{shiftMinutes}} min{{/shiftMinutes}}. A day that falls short of that by no more than 30 minutes is paid when the Worker checks out. A day that is shorter{{#hourly}}, runs over by more than an hour{{/hourly}} or has a flagged punch, or that the Employer’s wallet cannot cover, is paid by the Employer no later than the payday above.
{{/payAtCheckOut}}
Pay is no less than the local minimum wage, and goes to the Worker’s own account. Each payment has a payslip that gives every deduction and its reason. Advances are deducted from later wages.

6. Social insurance
${insurance}

7. Safety and health
The Employer provides working conditions and protective equipment that meet national rules, gives safety training before work begins, and tells the Worker of the job’s hazards. The Worker follows the safety rules, and may refuse an order that breaks them or puts anyone in danger.

8. Changes and ending
A change to this contract needs a new one, signed by both parties. ${ending} When the work ends, the Employer pays all wages owed.
The Employer takes no deposit and keeps none of the Worker’s identity papers.

9. Disputes
The parties may settle a dispute between themselves or by mediation, or take it to labour arbitration.
{{#extraTerms}}

10. Further terms
{{extraTerms}}
Where these terms conflict with the law, the law prevails.
{{/extraTerms}}`;

export default { kinds: KINDS, bodyOf, locale: 'en-GB' };
