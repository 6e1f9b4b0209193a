// Builds React Native code for a browser, for the back office and for development.
import { transformWithOxc } from 'vite';

// The libraries' own browser files come first. This project has none.
const extensions = ['.web.js', '.web.tsx', '.web.ts', '.mjs', '.js', '.tsx', '.ts', '.json'];

const jsxInJs = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
        handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
    },
};

export const reactNativeWeb = (mode) => ({
    plugins: [jsxInJs],
    // As under Metro, a default import of a compiled CommonJS library is its default export.
    legacy: { inconsistentCjsInterop: true },
    define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } } },
    build: {
        emptyOutDir: true,
        reportCompressedSize: false,
        chunkSizeWarningLimit: 4000,
        rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
});
