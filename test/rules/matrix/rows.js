// Every row of the matrix, from the files in rows/. A row is one document; what it does not grant must be denied.
//   path, data      the document. All rows are there together, so one can lean on another
//   apart           true for one that would be in the others' way, and so is there only for its own tries
//   get, missing    who reads it, and who may learn that it is not there
//   lists           [[{ field: value }, who may run that query]]
//   writer          the one person who may write, with
//     edits           { field: another value }, each of which they may change by itself. Any other field is the server's
//     alsoOwn         further fields of theirs, which are left to the area's own tests
//     create, delete  true where they may
//     forgeries       changes to `data` with which creating it is denied
//     verified        true when it takes a verified account
//     whileSuspended  the edits that a suspended account may still make
//     alongside       data => { path: data }, which the same commit must write
import fs from 'node:fs';

const folder = new URL('rows/', import.meta.url);

const areas = await Promise.all(fs.readdirSync(folder).map((name) => import(new URL(name, folder))));

export const ROWS = areas.flatMap((area) => area.default);

export const collectionOf = ({ path }) => path.split('/').at(-2);

export const rowAt = (path) => ROWS.find((row) => row.path === path);
