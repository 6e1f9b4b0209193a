// Messages, blocks and interviews.
import { LIMITS } from '../limits.js';
import { date, documentId, instant, paragraph, time, v } from './fields.js';

export const messageSchema = v.object({ body: paragraph(LIMITS.messageChars) });

export const markReadSchema = v.object({ applicationId: documentId, upTo: instant });

export const blockSchema = v.object({ applicationId: documentId, blocked: v.boolean() });

export const inviteSchema = v.object({
    applicationId: documentId,
    date,
    time,
    note: v.optional(paragraph(LIMITS.reasonChars, { min: 0 }), ''),
});

export const interviewSchema = v.object({ interviewId: documentId });

export const joinSchema = v.object({
    interviewId: documentId,
    microphone: v.optional(v.boolean(), true),
    camera: v.optional(v.boolean(), true),
});
