// A phone's own line to the emulators, which a test can really cut.
import { once } from 'node:events';
import net from 'node:net';

export const startRadio = async (address) => {
    const sockets = new Set();
    let up = true;

    const relay = async (port) => {
        const server = net.createServer({ noDelay: true }, (near) => {
            if (!up) {
                return near.destroy();
            }
            const far = net.connect({ port, host: address.host, noDelay: true });
            for (const [from, to] of [
                [near, far],
                [far, near],
            ]) {
                sockets.add(from);
                from.on('error', () => to.destroy())
                    .on('close', () => sockets.delete(from))
                    .pipe(to);
            }
        });
        await once(server.listen(0, address.host), 'listening');
        return server;
    };

    const names = ['authPort', 'firestorePort', 'functionsPort'];
    const servers = await Promise.all(names.map((name) => relay(address[name])));
    const set = (connected) => {
        up = connected;
        if (!up) {
            sockets.forEach((socket) => socket.destroy());
        }
    };
    return {
        address: {
            ...address,
            ...Object.fromEntries(names.map((name, index) => [name, servers[index].address().port])),
        },
        set,
        stop() {
            set(false);
            servers.forEach((server) => server.close());
        },
    };
};
