// The app's settings, which a phone build takes from .env.
const required = (settings, name) => {
    if (!settings[name]) {
        throw new Error(`${name} is missing from .env; see .env.example.`);
    }
    return settings[name];
};

export const backendSettings = (settings) => ({
    projectId: required(settings, 'FIREBASE_PROJECT_ID'),
    apiKey: required(settings, 'FIREBASE_API_KEY'),
    supportPhone: required(settings, 'SUPPORT_PHONE'),
    functionsUrl: required(settings, 'FUNCTIONS_URL').replace(/\/$/, ''),
});
