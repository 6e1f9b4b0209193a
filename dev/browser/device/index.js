// A browser's versions of the abilities in src/device.
import { timeBy } from '../../standins/clockSetting.js';
import { handset } from '../handset.js';
import { background } from './background.js';
import { calls } from './calls.js';
import DatePicker from './DatePicker.js';
import DocumentFrame from './DocumentFrame.js';
import { files } from './files.js';
import MapFrame from './MapFrame.js';
import { notifications } from './notifications.js';
import { permissions } from './permissions.js';
import { photos } from './photos.js';
import SignaturePad from './SignaturePad.js';
import { position } from './position.js';
import { storage } from './storage.js';
import VideoPlayer from './VideoPlayer.js';
import { videos } from './videos.js';

const now = () => timeBy(handset.get().clock);

export const browserDevice = {
    clock: { now },
    locale: navigator.language,
    deviceId: async () => `browser-${handset.name}`,
    reportError: (error) => console.error(error),
    background,
    calls,
    connectivity: { watch: (onChange) => handset.follow('signal', onChange) },
    DatePicker,
    DocumentFrame,
    files,
    MapFrame,
    notifications,
    openAddress: async (url) => void window.open(url, '_blank', 'noopener'),
    permissions,
    photos,
    SignaturePad,
    position,
    shareText: (message) => navigator.clipboard.writeText(message),
    storage,
    VideoPlayer,
    videos,
};
