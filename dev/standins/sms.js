// Answers the SMS gateway's contract, and keeps the texts for people and tests to read.
import express from 'express';
import { signedOnly } from './signedOnly.js';

export const createSmsStandIn = ({ clock }) => {
    const sms = {
        texts: [],
        down: false,
        textsTo: (phone) => sms.texts.filter((text) => text.phone.endsWith(phone)),
        lastCodeFor: (phone) => sms.textsTo(phone).findLast(({ params }) => params.code)?.params.code,
    };
    sms.router = express.Router().post('/send', signedOnly(clock), (request, response) => {
        const { key } = request.body;
        if (!sms.down && !(key && sms.texts.some((text) => text.key === key))) {
            sms.texts.push({ ...request.body, at: clock.now() });
        }
        response.status(sms.down ? 503 : 200).json({});
    });
    return sms;
};
