// What the app does when the system wakes it in the background. Each task makes a thunk, which has
// under 30 seconds, no screen, and perhaps nobody signed in.
import { sendProgress } from '../store/lessonProgress.js';
import { sendWaitingMessages } from '../store/outbox.js';
import { sendWaitingPunches } from '../store/punching.js';
import { fetchAlerts } from '../store/raisingAlerts.js';

export const TASKS = [sendWaitingPunches, sendWaitingMessages, sendProgress, fetchAlerts];
