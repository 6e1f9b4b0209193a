// What was played on this phone, by user and lesson: { lesson, progress, unsent }. What is unsent
// outlasts a restart and a sign-out, and is sent only by the user who played it.
import { combinedProgress } from '@gongdao/functions/domain/training/progress.js';
import { createSlice } from '@reduxjs/toolkit';
import { saveProgress } from '../services/learning.service.js';
import { selectOnline } from './connectivity.js';
import { userChanged } from './session.js';

const NONE = {};

const dropSent = ({ byUser }) =>
    Object.values(byUser).forEach((entries) =>
        Object.keys(entries).forEach((lessonId) => entries[lessonId].unsent || delete entries[lessonId]),
    );

const lessonProgress = createSlice({
    name: 'lessonProgress',
    // `attempts` is not stored, so what the server refused (its lesson is gone, say) is tried once a launch.
    initialState: { byUser: {}, attempts: {} },
    reducers: {
        lessonPlayed: ({ byUser, attempts }, { payload: { uid, lesson, records } }) => {
            const { id, courseId, employerId, durationS } = lesson;
            byUser[uid] ??= {};
            const progress = combinedProgress(durationS, byUser[uid][id]?.progress, ...records);
            byUser[uid][id] = { lesson: { id, courseId, employerId, durationS }, progress, unsent: true };
            if (attempts[id] === 'refused') {
                delete attempts[id];
            }
        },
        progressSent: ({ byUser }, { payload: { uid, lessonId } }) => {
            byUser[uid][lessonId].unsent = false;
        },
        attemptChanged: ({ attempts }, { payload: { lessonId, attempt } }) => {
            attempts[lessonId] = attempt;
        },
    },
    extraReducers: (builder) =>
        builder.addCase(userChanged, (state) => {
            dropSent(state);
            state.attempts = {};
        }),
});

const { progressSent, attemptChanged } = lessonProgress.actions;

export const { lessonPlayed } = lessonProgress.actions;

export const selectPlayed = (state) => state.lessonProgress.byUser[state.session.uid] ?? NONE;

export const selectCompletedIds = (state) =>
    Object.values(selectPlayed(state)).flatMap(({ lesson, progress }) =>
        progress.completed ? [lesson.id] : [],
    );

const sendLesson =
    (entry) =>
    async (dispatch, getState, { backend }) => {
        const { uid } = getState().session;
        const lessonId = entry.lesson.id;
        const mark = (attempt) => dispatch(attemptChanged({ lessonId, attempt }));
        mark('sending');
        try {
            await saveProgress(entry, { backend, uid });
            // More may have been played meanwhile.
            if (selectPlayed(getState())[lessonId] === entry) {
                dispatch(progressSent({ uid, lessonId }));
            }
            mark(null);
        } catch (error) {
            mark(error.reason === 'forbidden' ? 'refused' : null);
        }
    };

export const sendProgress = () => async (dispatch, getState) => {
    const state = getState();
    const isReady = ({ lesson, unsent }) => unsent && !state.lessonProgress.attempts[lesson.id];
    const ready = selectOnline(state) ? Object.values(selectPlayed(state)).filter(isReady) : [];
    await Promise.all(ready.map((entry) => dispatch(sendLesson(entry))));
};

export default lessonProgress.reducer;
