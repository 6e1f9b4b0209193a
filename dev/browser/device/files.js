// Files as blobs. Sharing one saves it, as a browser's download.
export const blobOf = async ({ uri }) => (await fetch(uri)).blob();

export const fileOf = (blob) => ({ uri: URL.createObjectURL(blob), size: blob.size });

// XMLHttpRequest, because fetch reports no upload progress.
const transfer = (method, { url, headers, onProgress, signal }, body) =>
    new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open(method, url);
        request.responseType = 'blob';
        Object.entries(headers).forEach((header) => request.setRequestHeader(...header));
        (body ? request.upload : request).onprogress = ({ loaded, total }) =>
            total > 0 && onProgress?.(loaded / total);
        request.onload = () => resolve(request);
        request.onerror = request.onabort = reject;
        signal?.addEventListener('abort', () => request.abort());
        request.send(body);
    });

export const files = {
    async upload({ file, ...request }) {
        const { response } = await transfer(
            'PUT',
            request,
            new Blob([await blobOf(file)], { type: 'application/octet-stream' }),
        );
        return { text: await response.text() };
    },
    async download(request) {
        const { status, response } = await transfer('GET', request);
        return status === 200 ? { file: fileOf(response) } : { text: await response.text() };
    },
    share: async ({ uri, name }) =>
        Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
    // A blob is out of reach once nothing holds its address.
    clearDownloads: async () => {},
};
