// A project whose id starts with "demo-" exists only in the emulators.
export const PROJECT_ID = 'demo-gongdao';
export const REGION = 'asia-east2';
export const HOST = '127.0.0.1';
