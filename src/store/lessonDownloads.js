// The lessons on this phone, by user and lesson: { id, title, sizeBytes, keptBytes }. They outlast a
// sign-out, for that user alone.
import { createSlice } from '@reduxjs/toolkit';
import { sumOf } from '@gongdao/functions/domain/numbers.js';
import { fetchVideo } from '../services/lessonVideos.service.js';
import { startTransfer, stopTransfer } from './lessonTransfers.js';

const NONE = {};

const lessonDownloads = createSlice({
    name: 'lessonDownloads',
    initialState: { byUser: {} },
    reducers: {
        downloadMeasured: ({ byUser }, { payload: { uid, ...download } }) => {
            byUser[uid] ??= {};
            byUser[uid][download.id] = download;
            if (download.keptBytes === 0) {
                delete byUser[uid][download.id];
            }
        },
    },
});

export const selectDownloads = (state) => state.lessonDownloads.byUser[state.session.uid] ?? NONE;

export const selectKeptBytes = (state) =>
    sumOf(Object.values(selectDownloads(state)), ({ keptBytes }) => keptBytes);

// The disk is the truth: the app may have died in mid-download, or been restored without its videos.
export const measureDownload =
    (uid, { id, title, sizeBytes }) =>
    async (dispatch, getState, { device }) => {
        const keptBytes = await device.videos.keptSize(uid, id);
        dispatch(lessonDownloads.actions.downloadMeasured({ uid, id, title, sizeBytes, keptBytes }));
    };

export const downloadLesson = (lesson) => (dispatch) =>
    dispatch(
        startTransfer(lesson.id, (transfer, context) => {
            const measure = () => dispatch(measureDownload(context.uid, lesson));
            const insist = (step) => measure().then(() => transfer.insist(step));
            return fetchVideo(lesson, { ...transfer, insist }, context).finally(measure);
        }),
    );

export const removeDownload =
    (uid, lesson) =>
    async (dispatch, getState, { device }) => {
        await dispatch(stopTransfer(lesson.id));
        await device.videos.removeKept(uid, lesson.id);
        await dispatch(measureDownload(uid, lesson));
    };

export default lessonDownloads.reducer;
