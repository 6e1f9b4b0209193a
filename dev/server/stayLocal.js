// Import this first. Google's auth library asks a cloud metadata address for credentials unless
// it is stopped, and K_SERVICE, which the Functions emulator sets, overrides the first setting.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.GCE_METADATA_HOST = '127.0.0.1:9';
delete process.env.K_SERVICE;

// The callable wrapper writes a debug line for every request.
console.debug = () => {};
