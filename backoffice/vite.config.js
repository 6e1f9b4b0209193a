// Builds the back office into functions/, from where a function serves it.
import path from 'node:path';
import { defineConfig, loadEnv, mergeConfig } from 'vite';
import { backendSettings } from '../src/config/backendSettings.js';
import { reactNativeWeb } from '../vite.shared.config.js';

const root = import.meta.dirname;

export default defineConfig(({ mode }) => {
    const settings = backendSettings(loadEnv(mode, path.dirname(root), ''));
    return mergeConfig(reactNativeWeb(mode), {
        root,
        // Not relative, since the function cannot tell whether its address was given a last slash.
        base: `${settings.functionsUrl}/gongdao-backoffice/`,
        define: { 'import.meta.env.BACKEND': JSON.stringify(settings) },
        build: { outDir: path.join(root, '../functions/dist/backoffice') },
    });
});
