// What the kit and the hooks need of a device, in an operator's browser.

// The choice of language. Nothing else is stored, so nothing private stays on a shared computer.
const KEPT = 'persist:preferences';

const asDataAddress = (blob) =>
    new Promise((resolve, reject) => {
        const reader = Object.assign(new FileReader(), {
            onload: () => resolve(reader.result),
            onerror: reject,
        });
        reader.readAsDataURL(blob);
    });

export const desktop = {
    locale: navigator.language,
    reportError: (error) => reportError(error),
    // With no stored copies there is no offline mode: a request that fails says so itself.
    connectivity: { watch: () => () => {} },
    storage: {
        getItem: async (key) => (key === KEPT ? localStorage.getItem(key) : null),
        setItem: async (key, value) => key === KEPT && localStorage.setItem(key, value),
        removeItem: async (key) => localStorage.removeItem(key),
    },
    files: {
        async download({ url, headers }) {
            const response = await fetch(url, { headers });
            return response.ok
                ? { file: { uri: await asDataAddress(await response.blob()) } }
                : { text: await response.text() };
        },
        clearDownloads: async () => {},
    },
};
