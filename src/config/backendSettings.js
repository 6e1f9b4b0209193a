// The app's settings, which a phone build takes from .env.
const required = (settings, name) => {
    if (!settings[name]) {
        throw new Error(`${name} is missing from .env; see .env.example.`);
    }
    return settings[name];
};

// A release allows no cleartext, so every call to such an address would fail as if there were no signal.
const secureAddress = (settings, name) => {
    if (!required(settings, name).startsWith('https://')) {
        throw new Error(`${name} in .env must start with https://.`);
    }
    return settings[name].replace(/\/$/, '');
};

export const backendSettings = (settings) => ({
    projectId: required(settings, 'FIREBASE_PROJECT_ID'),
    apiKey: required(settings, 'FIREBASE_API_KEY'),
    supportPhone: required(settings, 'SUPPORT_PHONE'),
    functionsUrl: secureAddress(settings, 'FUNCTIONS_URL'),
});
