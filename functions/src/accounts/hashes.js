// Keyed hashes. ID numbers, phone numbers and codes are few enough that a plain hash could be guessed back.
import { createHmac } from 'node:crypto';

export const keyedHash = (parts, { settings }) =>
    createHmac('sha256', settings.HASH_KEY).update(JSON.stringify(parts)).digest('hex');

// `idNumber` is as its schema returns it.
export const hashIdNumber = (idNumber, server) => keyedHash(['id-number', idNumber], server);

export const hashPhone = (phone, server) => keyedHash(['phone', phone], server);
