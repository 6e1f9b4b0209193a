// Reads that calls begin in the same turn of the event loop go to Firestore as one request, which is what a
// rush of check-ins spends most on. Nothing is kept, so no call sees anything older than its own start.
import DataLoader from 'dataloader';

const loaders = new WeakMap();

const newLoader = (db) =>
    new DataLoader(
        async (refLists) => {
            const snapshots = await db.getAll(...refLists.flat());
            return refLists.map((refs) => snapshots.splice(0, refs.length));
        },
        { cache: false, batchScheduleFn: setImmediate },
    );

export const sharedReaderOf = (db) => {
    if (!loaders.has(db)) {
        loaders.set(db, newLoader(db));
    }
    // A field mask holds for a whole request, so a read that ends in one goes alone.
    return { getAll: (...refs) => (refs.at(-1).fieldMask ? db.getAll(...refs) : loaders.get(db).load(refs)) };
};
