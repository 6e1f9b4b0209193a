// Lets `count` commits through, and stops the function that makes the next, as if it had died.
// A trigger's commits count too, so wait for world.triggersDone() first.
// Resolves then, to a function that wakes it again, as if it had only been slow.
export const stallAfter = (t, { db }, count) =>
    new Promise((stalled) => {
        const newBatch = db.batch.bind(db);
        let started = 0;
        const { mock } = t.mock.method(db, 'batch', () => {
            const batch = newBatch();
            started += 1;
            if (started > count) {
                mock.restore();
                const commit = batch.commit.bind(batch);
                batch.commit = () => new Promise((wake) => stalled(wake)).then(commit);
            }
            return batch;
        });
    });
