// A background fetch, granted whenever the panel or a test calls handset.wake().
let work;

const take = async (next) => void (work = next);

export const background = { schedule: take, whenClosed: take };

export const wake = () => work();
