// Conversations and calls, on the screens.

// From the Dashboard or any of the worker's tabs. `name` is the other side's.
export const openThread = async (phone, name) => {
    await phone.tap('home.menu.messages');
    await phone.tap(name);
};

// From a thread whose interview is accepted.
export const joinCall = async (phone) => {
    await phone.tap('talk.interview.join');
    await phone.tap('talk.call.join');
};
