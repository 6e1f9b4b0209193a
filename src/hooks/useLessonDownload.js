// How much of a lesson's video is on this phone, and the means to fetch the rest.
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
    downloadLesson,
    measureDownload,
    removeDownload,
    selectDownloads,
} from '../store/lessonDownloads.js';
import { selectTransfer, stopTransfer } from '../store/lessonTransfers.js';
import { useAccount } from './useAccount.js';

export const useLessonDownload = (lesson) => {
    const { id, title, sizeBytes } = lesson;
    const { uid } = useAccount();
    const dispatch = useDispatch();
    const keptBytes = useSelector((state) => selectDownloads(state)[id]?.keptBytes ?? 0);
    const { running, percent, waiting, refusal } = useSelector((state) => selectTransfer(state, id)) ?? {};

    useEffect(() => {
        dispatch(measureDownload(uid, { id, title, sizeBytes }));
    }, [dispatch, uid, id, title, sizeBytes]);

    return {
        keptBytes,
        whole: keptBytes >= sizeBytes,
        percent: (running && percent) || Math.floor((100 * keptBytes) / sizeBytes),
        running,
        waiting,
        refusal,
        start: () => dispatch(downloadLesson(lesson)),
        pause: () => dispatch(stopTransfer(id)),
        remove: () => dispatch(removeDownload(uid, lesson)),
    };
};
