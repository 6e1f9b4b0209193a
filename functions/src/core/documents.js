// Reads that give plain objects with their id. `reader` is the database or a transaction.
import { hash } from 'node:crypto';
import { unpacked } from '../../domain/packed.js';
import { refuse } from '../../domain/refusal.js';

export { chunksOf } from '../../domain/chunks.js';

export const dataOf = (snapshot) =>
    snapshot?.exists ? Object.assign(unpacked(snapshot.data()), { id: snapshot.id }) : null;

export const rowsOf = (querySnapshot) => querySnapshot.docs.map(dataOf);

// With a `fieldMask`, only those fields are fetched.
export const readDocs = async (reader, refs, fieldMask) =>
    refs.length === 0
        ? []
        : (await reader.getAll(...refs, ...(fieldMask ? [{ fieldMask }] : []))).map(dataOf);

export const readDoc = async (reader, ref) => (await readDocs(reader, [ref]))[0];

// Someone else's document is refused just as a missing one is, so that ids tell nothing.
export const readOwnDoc = async (reader, ref, uid, ...ownerFields) => {
    const found = await readDoc(reader, ref);
    return ownerFields.some((field) => found?.[field] === uid) ? found : refuse('not-found');
};

// 24 letters and digits that follow from their meaning, so that a repeat writes the same document.
export const idFrom = (...parts) => hash('sha256', JSON.stringify(parts)).slice(0, 24);

// Walks a whole query, a page of rows at a time.
export async function* pagesOf(query, size) {
    let page = await query.limit(size).get();
    while (!page.empty) {
        yield rowsOf(page);
        if (page.size < size) {
            return;
        }
        page = await query.startAfter(page.docs.at(-1)).limit(size).get();
    }
}
