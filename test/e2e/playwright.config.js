// E2E_LANGUAGE=en and E2E_WIDTH=320 run any test in the other language or on a small phone.
import os from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from '../../dev/chromium.js';

export default defineConfig({
    testMatch: '**/*.spec.js',
    globalSetup: './support/serveApp.js',
    outputDir: '../../test-results/e2e',
    reporter: 'list',
    workers: Number(process.env.E2E_WORKERS ?? (os.availableParallelism() > 2 ? 3 : 2)),
    forbidOnly: Boolean(process.env.CI),
    timeout: 240_000,
    expect: { timeout: 30_000 },
    use: { launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
