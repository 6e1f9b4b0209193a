// Files that stream between the disk and the network without passing through JavaScript.
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

const { fs } = BlobUtil;

const DOWNLOADS = `${fs.dirs.CacheDir}/downloads`;

export const pathOf = ({ uri }) => (uri.startsWith('file://') ? decodeURI(uri.slice('file://'.length)) : uri);

// The server may think this long before a large spreadsheet's first byte.
const SILENCE_MS = 120_000;

// On Android the library would wait for ever for a download whose signal has gone.
const following = async (task, event, { onProgress, signal }) => {
    const cancel = () => task.cancel();
    let timer = setTimeout(cancel, signal?.aborted ? 0 : SILENCE_MS);
    signal?.addEventListener('abort', cancel);
    try {
        return await task[event]({ interval: 200 }, (done, total) => {
            clearTimeout(timer);
            timer = setTimeout(cancel, SILENCE_MS);
            if (total > 0) {
                onProgress?.(done / total);
            }
        });
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', cancel);
    }
};

export const files = {
    async upload({ url, headers, file, ...watchers }) {
        const binary = { ...headers, 'Content-Type': 'application/octet-stream' };
        const response = await following(
            BlobUtil.fetch('PUT', url, binary, BlobUtil.wrap(pathOf(file))),
            'uploadProgress',
            watchers,
        );
        return { text: await response.text() };
    },

    // Resolves to { file }, or to the { text } of a refusal.
    async download({ url, headers, name, ...watchers }) {
        const path = `${DOWNLOADS}/${name}`;
        const response = await following(
            BlobUtil.config({ path, timeout: SILENCE_MS }).fetch('GET', url, headers),
            'progress',
            watchers,
        );
        return response.info().status === 200
            ? { file: { uri: encodeURI(`file://${path}`) } }
            : { text: await fs.readFile(path, 'utf8') };
    },

    share: ({ uri, type }) => Share.open({ url: uri, type, failOnCancel: false }),

    clearDownloads: async () => (await fs.exists(DOWNLOADS)) && fs.unlink(DOWNLOADS),
};
