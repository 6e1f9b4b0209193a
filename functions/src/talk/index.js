// Messages and video interviews.
import { accept, cancel, decline } from './answers.js';
import { block } from './block.js';
import { markRead, messageSent } from './conversationSummary.js';
import { followApplication } from './followApplication.js';
import { iceServers } from './iceServers.js';
import { invite } from './invite.js';
import { join, leave } from './presence.js';
import { remindOfInterviews, settleInterviews } from './sweeps.js';

export default {
    calls: { markRead, block, invite, accept, decline, cancel, join, leave, iceServers },
    triggers: { messageSent, followApplication },
    sweeps: [remindOfInterviews, settleInterviews],
};
