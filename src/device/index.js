// The phone's abilities, a thin adapter for each. Only entry points import this folder.
import { background } from './background.js';
import { calls } from './calls.js';
import { connectivity } from './connectivity.js';
import DatePicker from './DatePicker.js';
import DocumentFrame from './DocumentFrame.js';
import { files } from './files.js';
import MapFrame from './MapFrame.js';
import { notifications } from './notifications.js';
import { openAddress } from './openAddress.js';
import { permissions } from './permissions.js';
import { photos } from './photos.js';
import SignaturePad from './SignaturePad.js';
import { position } from './position.js';
import { shareText } from './shareText.js';
import { storage } from './storage.js';
import { system } from './system.js';
import VideoPlayer from './VideoPlayer.js';
import { videos } from './videos.js';

export const nativeDevice = {
    ...system,
    background,
    calls,
    connectivity,
    DatePicker,
    DocumentFrame,
    files,
    MapFrame,
    notifications,
    openAddress,
    permissions,
    photos,
    SignaturePad,
    position,
    shareText,
    storage,
    VideoPlayer,
    videos,
};
