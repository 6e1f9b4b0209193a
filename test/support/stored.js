// What is in a world's database, read past the rules.
import { dataOf, rowsOf } from '../../functions/src/core/documents.js';

export const storedDoc = async ({ db }, path) => dataOf(await db.doc(path).get());

export const storedRows = async ({ db }, path) => rowsOf(await db.collection(path).get());

export const alertKindsOf = async (world, { uid }) =>
    (await storedRows(world, `profiles/${uid}/alerts`)).map(({ kind }) => kind).sort();

const documentsUnder = async (parent) => {
    const collections = await parent.listCollections();
    const refs = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
    const branches = refs.map(async (ref) => [
        [ref.path, (await ref.get()).data()],
        ...(await documentsUnder(ref)),
    ]);
    return (await Promise.all(branches)).flat();
};

// Every document, by path.
export const everythingStored = async ({ db }) => Object.fromEntries(await documentsUnder(db));
