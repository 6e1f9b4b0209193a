// The app in a browser. The panel's page is only ever served, never built.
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
