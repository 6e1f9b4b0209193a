// A "no" with a reason code, which the server sends and the app words.
export class Refusal extends Error {
    constructor(reason, details = {}) {
        super(reason);
        this.name = 'Refusal';
        this.reason = reason;
        this.details = details;
    }
}

export const refuse = (reason, details) => {
    throw new Refusal(reason, details);
};
