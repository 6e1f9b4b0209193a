// A project whose id starts with "demo-" exists only in the emulators.
export const PROJECT_ID = 'demo-gongdao';
export const REGION = 'asia-east2';
export const HOST = '127.0.0.1';
export const DEV_PORTS = { web: 5173, auth: 9099, firestore: 8080, functions: 5001 };
