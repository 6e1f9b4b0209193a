// Returns inTurn(owner, work), which starts `work` once the owner's earlier work has ended.
export const oneAtATime = () => {
    const latest = new WeakMap();
    return (owner, work) => {
        const turn = Promise.resolve(latest.get(owner)).then(work, work);
        latest.set(owner, turn);
        return turn;
    };
};
