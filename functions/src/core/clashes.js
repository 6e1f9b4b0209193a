// Writes that hold only if the document is still as it was read. Unlike a transaction's, such reads lock nothing.
import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

const { ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND } = GrpcStatus;

export const isClash = ({ code }) => [ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND].includes(code);

export const writeIfUnchanged = (writer, snapshot, fields) =>
    snapshot.exists
        ? writer.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime })
        : writer.create(snapshot.ref, fields);

// Resolves to false when someone else changed or deleted a document first.
export const wentThrough = (commit) =>
    commit.then(
        () => true,
        (error) => (isClash(error) ? false : Promise.reject(error)),
    );

// Each clash means that another writer got through.
export const untilUnopposed = (attempt) =>
    pRetry(attempt, { retries: 25, minTimeout: 10, maxTimeout: 1000, randomize: true, shouldRetry: isClash });
