import { emitNative, native } from '../support/nativeModules.js';
import { files } from '../../../src/device/files.js';

const blobs = native.ReactNativeBlobUtil;
const REQUEST = {
    url: 'https://functions.invalid/files',
    headers: { Authorization: 'Bearer token' },
    name: '工资条.pdf',
};

const lastTransfer = () => {
    const [options, taskId, method, , headers, body, end] = blobs.fetchBlob.mock.lastCall;
    const moved = (event, written, total) =>
        emitNative(`ReactNativeBlobUtil${event}`, { taskId, written, total });
    return { options, method, headers, body, end, moved };
};

afterEach(() => jest.useRealTimers());

test('an upload streams the file from its decoded path, and reports how far it is', async () => {
    const onProgress = jest.fn();
    const upload = files.upload({
        ...REQUEST,
        file: { uri: encodeURI('file:///cache/身份 证.jpg') },
        onProgress,
    });
    const { moved, end, ...sent } = lastTransfer();
    moved('Progress-upload', '25', '100');
    end(null, 'utf8', '{"result":1}', { status: 200 });
    expect(await upload).toEqual({ text: '{"result":1}' });
    expect(sent).toMatchObject({
        method: 'PUT',
        headers: REQUEST.headers,
        body: 'ReactNativeBlobUtil-file:///cache/身份 证.jpg',
    });
    expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('a download gives a file, whose share sheet may be closed, or else the refusal’s text', async () => {
    const ending = (status) => {
        const download = files.download(REQUEST);
        const { end, options } = lastTransfer();
        end(null, 'path', options.path, { status });
        return download;
    };
    blobs.readFile.mockResolvedValue('{"error":{}}');
    native.RNShare.open.mockResolvedValue({ success: false });
    await files.share({ ...(await ending(200)).file, type: 'application/pdf' });
    expect(JSON.stringify(native.RNShare.open.mock.lastCall)).toContain(
        encodeURI('file:///cache/downloads/工资条.pdf'),
    );
    expect(await ending(403)).toEqual({ text: '{"error":{}}' });
});

test('a slow download goes on, and one that falls silent ends', async () => {
    jest.useFakeTimers();
    const download = files.download(REQUEST);
    jest.advanceTimersByTime(100_000);
    lastTransfer().moved('Progress', '1', '-1');
    jest.advanceTimersByTime(100_000);
    expect(blobs.cancelRequest).not.toHaveBeenCalled();
    jest.advanceTimersByTime(20_000);
    await expect(download).rejects.toThrow('canceled');
});

test('a transfer ends when it is cancelled, even before it began', async () => {
    const control = new AbortController();
    const download = files.download({ ...REQUEST, signal: control.signal });
    control.abort();
    await expect(download).rejects.toThrow('canceled');
    await expect(files.download({ ...REQUEST, signal: control.signal })).rejects.toThrow('canceled');
});
