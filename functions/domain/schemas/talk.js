// Messages, blocks and interviews.
import { LIMITS } from '../limits.js';
import { date, documentId, instant, paragraph, time, z } from './fields.js';

export const messageSchema = z.object({ body: paragraph(LIMITS.messageChars) });

export const markReadSchema = z.object({ applicationId: documentId, upTo: instant });

export const blockSchema = z.object({ applicationId: documentId, blocked: z.boolean() });

export const inviteSchema = z.object({
    applicationId: documentId,
    date,
    time,
    note: z._default(paragraph(LIMITS.reasonChars, { min: 0 }), ''),
});

export const interviewSchema = z.object({ interviewId: documentId });

export const joinSchema = z.object({
    interviewId: documentId,
    microphone: z._default(z.boolean(), true),
    camera: z._default(z.boolean(), true),
});
