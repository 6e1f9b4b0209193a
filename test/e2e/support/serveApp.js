// Builds the browser entry once and serves it to every test.
import express from 'express';
import { build } from 'vite';
import { listen } from '../../../dev/world/http.js';

export default async () => {
    await build({ configFile: 'dev/browser/vite.config.js', logLevel: 'error', build: { minify: false } });
    const { url, stop } = await listen(express().use(express.static('dist/browser')));
    process.env.E2E_APP_URL = url;
    return stop;
};
