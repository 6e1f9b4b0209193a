// LAG=reads=500/200,calls=700,triggers=1000 holds those back by so many milliseconds; phones take a list's
// values in turn. A test that assumes which comes first then fails at once, not now and then on a busy machine.
const lags = new URLSearchParams(process.env.LAG?.replaceAll(',', '&'));

export const lagOf = (part, turn = 0) => {
    const values = lags.get(part)?.split('/') ?? [0];
    return Number(values[turn % values.length]);
};
