// A gateway answers signed requests only.
import { isSigned } from '../../functions/src/gateways/signing.js';
import { DEV_SECRET } from '../server/settings.js';

export const signedOnly = (clock) => (request, response, next) =>
    isSigned(request, DEV_SECRET, clock.now()) ? next() : response.sendStatus(401);
