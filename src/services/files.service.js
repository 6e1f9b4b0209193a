// Uploads and downloads, which the device streams between its disk and the server's files function.
import { refuse } from '@gongdao/functions/domain/refusal.js';
import { newRequestId, throwRefusal } from './calls.service.js';

export const fileAddress = ({ functionsUrl }, action, input, requestId) =>
    `${functionsUrl}/gongdao-files/${action}?requestId=${requestId}&input=${encodeURIComponent(JSON.stringify(input ?? {}))}`;

const signedRequest = async (action, input, { backend, requestId = newRequestId(backend) }) => {
    await backend.auth.authStateReady();
    const token = await backend.auth.currentUser?.getIdToken().catch(throwRefusal);
    return {
        url: fileAddress(backend, action, input, requestId),
        headers: { Authorization: `Bearer ${token}` },
    };
};

// A Wi-Fi sign-in page, or a proxy, may answer in the server's place.
const readReply = (text) => {
    try {
        return JSON.parse(text);
    } catch {
        return {};
    }
};

const resultOf = ({ text }) => {
    const { result, error } = readReply(text);
    const { reason = 'unreachable', ...details } = error?.details ?? {};
    return result === undefined ? refuse(reason, details) : result;
};

const interrupted = (signal) => () => refuse(signal?.aborted ? 'cancelled' : 'unreachable');

// `file` is one that the device gave: { uri, size }.
export const uploadFile = async (action, { input, file, onProgress, signal }, context) => {
    const request = { ...(await signedRequest(action, input, context)), file, onProgress, signal };
    return resultOf(await context.device.files.upload(request).catch(interrupted(signal)));
};

// Resolves to a file in the phone's cache.
export const downloadFile = async (action, { input, name, onProgress, signal }, context) => {
    const request = { ...(await signedRequest(action, input, context)), name, onProgress, signal };
    const reply = await context.device.files.download(request).catch(interrupted(signal));
    return reply.file ?? resultOf(reply);
};

// sharedDownload('payslipPdf', 'application/pdf') is the service that opens the share sheet on that file.
export const sharedDownload =
    (action, type) =>
    async ({ fileName, ...input }, context) => {
        const name = fileName.replace(/[\\/:*?"<>|#%\s]+/g, '-');
        const file = await downloadFile(action, { input, name }, context);
        await context.device.files.share({ ...file, name, type });
    };
