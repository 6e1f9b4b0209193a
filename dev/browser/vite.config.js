// The app and the back office in a browser. The panel's page is only ever served, never built.
import path from 'node:path';
import { build, defineConfig, mergeConfig } from 'vite';
import { reactNativeWeb } from '../../vite.shared.config.js';

const here = (name) => path.join(import.meta.dirname, name);

const mapPage = {
    name: 'map-page',
    configResolved: async () => void (await build({ configFile: here('../../map/vite.config.js') })),
};

export default defineConfig(({ mode }) =>
    mergeConfig(reactNativeWeb(mode), {
        root: here('.'),
        publicDir: here('../../map/assets'),
        plugins: [mapPage],
        build: {
            outDir: here('../../dist/browser'),
            rolldownOptions: { input: [here('phone.html'), here('office.html')] },
        },
    }),
);
