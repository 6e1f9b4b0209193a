// Writes that hold only if the document is still as it was read. Unlike a transaction's, such reads lock nothing.
import { GrpcStatus } from 'firebase-admin/firestore';

const { ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND } = GrpcStatus;

export const writeIfUnchanged = (writer, snapshot, fields) =>
    snapshot.exists
        ? writer.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime })
        : writer.create(snapshot.ref, fields);

// Resolves to false when someone else changed or deleted a document first.
export const wentThrough = (commit) =>
    commit.then(
        () => true,
        (error) =>
            [ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND].includes(error.code)
                ? false
                : Promise.reject(error),
    );

const MOST_ATTEMPTS = 20;

// Each conflict means that another writer got through, so a few attempts are enough.
export const untilUnopposed = async (attempt) => {
    for (let made = 1; made < MOST_ATTEMPTS; made += 1) {
        if (await wentThrough(attempt())) {
            return;
        }
    }
    await attempt();
};
