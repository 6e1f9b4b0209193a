import e2e from '../e2e/playwright.config.js';

export default { ...e2e, testMatch: 'makeSample.js', globalSetup: '../e2e/support/serveApp.js' };
