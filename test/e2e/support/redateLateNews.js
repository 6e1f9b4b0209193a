// Runs in the page. Unlike Firestore, the emulator can call a phone up to date as of some time, and only then
// report a document that was created before it. The SDK has that document as missing at the later time, and
// drops the news for good. This dates such news after what the phone was last told.
export const redateLateNews = () => {
    const currentSince = new Map();
    const reported = new Map();
    let upToDateAt = 0;

    const noteTime = ({ targetChangeType, targetIds = [], readTime }) => {
        upToDateAt = Math.max(upToDateAt, Date.parse(readTime));
        for (const id of targetChangeType === 'CURRENT' ? targetIds : []) {
            currentSince.set(id, currentSince.get(id) ?? Date.parse(readTime));
        }
    };

    const redate = ({ document, targetIds = [] }) => {
        const { name, createTime, updateTime } = document;
        const writtenAt = Date.parse(updateTime);
        const last = reported.get(name);
        if (last?.updateTime === updateTime) {
            document.updateTime = last.dated;
        } else if (
            last
                ? writtenAt >= last.writtenAt
                : targetIds.some((id) => currentSince.get(id) <= Date.parse(createTime))
        ) {
            const toldAt = Math.max(upToDateAt, last ? Date.parse(last.dated) : 0);
            document.updateTime = writtenAt > toldAt ? updateTime : new Date(toldAt + 1).toISOString();
            reported.set(name, { updateTime, writtenAt, dated: document.updateTime });
        }
    };

    const { parse } = JSON;
    const mend = (key, value) => {
        if (key === 'targetChange' && value.readTime) {
            noteTime(value);
        } else if (key === 'documentChange') {
            redate(value);
        }
        return value;
    };
    const isListenStream = (text) => typeof text === 'string' && /^\[\[\d+,\s*\[/.test(text);
    JSON.parse = (text, reviver) => parse(text, isListenStream(text) ? mend : reviver);
};
