// How tests and benchmarks start the system's Chromium: CHROMIUM_PATH, or else the one on PATH.
import fs from 'node:fs';
import path from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)))
    .find((file) => fs.existsSync(file));

const executablePath = process.env.CHROMIUM_PATH ?? onPath;
if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
}

// Chromium heeds only the last such list, so this one repeats Playwright's.
const FEATURES_OFF = [
    'AimEnabled,AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose,HttpsFirstBalancedModeAutoEnable,HttpsUpgrades,LensOverlay,MediaRouter',
    'NetworkTimeServiceQuerying,OptimizationHints,PaintHolding,PreconnectToSearch',
    'SuppressFullscreenFromUnfocusedView,ThirdPartyStoragePartitioning',
    // The address bar's pop-ups are web pages, which cost a second for each phone that is opened.
    'WebUIOmniboxAimPopup,WebUIOmniboxPopup',
];

export const launchOptions = {
    executablePath,
    args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--disable-gpu',
        `--disable-features=${FEATURES_OFF}`,
        // Nothing under test has any business off this machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--use-fake-device-for-media-stream',
        '--allow-loopback-in-peer-connection',
    ],
};
