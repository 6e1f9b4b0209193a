// Videos on the phone's disk. Their bytes never pass through JavaScript.
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import { pathOf } from './files.js';

const { fs } = BlobUtil;

// Not the cache, which the system empties when it likes: a worker has paid for these bytes.
const shelfOf = (uid) => `${fs.dirs.DocumentDir}/lessons/${uid}`;

// iOS tells a video's format by its extension.
const keptAt = (uid, id) => `${shelfOf(uid)}/${id}.mp4`;

const fileAt = (path) => ({ uri: encodeURI(`file://${path}`) });

const sizeAt = async (path) => ((await fs.exists(path)) ? (await fs.stat(path)).size : 0);

const removeAt = async (path) => (await fs.exists(path)) && fs.unlink(path);

const makeShelf = async (uid) => {
    if (!(await fs.exists(shelfOf(uid)))) {
        await fs.mkdir(shelfOf(uid));
        if (Platform.OS === 'ios') {
            await BlobUtil.ios.excludeFromBackupKey(encodeURI(shelfOf(uid)));
        }
    }
};

export const videos = {
    // Resolves to { uri, size }, or to null when the person backs out.
    async pick() {
        // "compatible" asks an iPhone for H.264 in place of its own HEVC.
        const { assets, errorCode, errorMessage } = await launchImageLibrary({
            mediaType: 'video',
            assetRepresentationMode: 'compatible',
        });
        if (errorCode) {
            throw new Error(errorMessage ?? errorCode);
        }
        return assets?.length ? { uri: assets[0].uri, size: await sizeAt(pathOf(assets[0])) } : null;
    },
    sha256: (file) => fs.hash(pathOf(file), 'sha256'),
    async slice(file, { start, end, name }) {
        const path = `${fs.dirs.CacheDir}/${name}`;
        await fs.slice(pathOf(file), path, start, end);
        return fileAt(path);
    },
    sizeOf: (file) => sizeAt(pathOf(file)),
    discard: (file) => removeAt(pathOf(file)),

    // Each user's downloads, whole or begun.
    keptSize: (uid, id) => sizeAt(keptAt(uid, id)),
    async appendKept(uid, id, piece) {
        await makeShelf(uid);
        await fs.appendFile(keptAt(uid, id), pathOf(piece), 'uri');
    },
    openKept: async (uid, id) => fileAt(keptAt(uid, id)),
    removeKept: (uid, id) => removeAt(keptAt(uid, id)),
};
