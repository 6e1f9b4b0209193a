// The app in a browser.
import path from 'node:path';
import { defineConfig, mergeConfig } from 'vite';
import { reactNativeWeb } from '../../vite.shared.config.js';

const here = (name) => path.join(import.meta.dirname, name);

export default defineConfig(({ mode }) =>
    mergeConfig(reactNativeWeb(mode), {
        root: here('.'),
        build: { outDir: here('../../dist/browser'), rolldownOptions: { input: [here('phone.html')] } },
    }),
);
