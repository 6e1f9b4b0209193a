// Builds the map page's script beside its tiles: one classic script, since a web view loads no modules from files.
import path from 'node:path';

export default {
    root: import.meta.dirname,
    logLevel: 'warn',
    build: {
        // A phone without Google's services may never have updated its web view.
        target: ['chrome66', 'safari15'],
        outDir: path.join(import.meta.dirname, 'assets/map/dist'),
        lib: {
            entry: 'page/main.js',
            formats: ['iife'],
            name: 'gongdaoMap',
            fileName: () => 'page.js',
            cssFileName: 'page',
        },
    },
};
