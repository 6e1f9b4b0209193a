// Files that stream between the disk and the network without passing through JavaScript.
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

const { fs } = BlobUtil;

const DOWNLOADS = `${fs.dirs.CacheDir}/downloads`;

export const pathOf = ({ uri }) => (uri.startsWith('file://') ? decodeURI(uri.slice('file://'.length)) : uri);

const following = (task, event, { onProgress, signal }) => {
    signal?.addEventListener('abort', () => task.cancel());
    return task[event]({ interval: 200 }, (done, total) => total > 0 && onProgress?.(done / total));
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
            BlobUtil.config({ path }).fetch('GET', url, headers),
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
