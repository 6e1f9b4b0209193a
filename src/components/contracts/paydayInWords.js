// When wages are due: "Day 10 of each month", "Every Friday".
export const paydayInWords = ({ payCycle, payday }, t) =>
    t(payCycle === 'week' ? `contracts.paydays.week.${payday}` : `contracts.paydays.${payCycle}`, {
        day: payday,
    });
