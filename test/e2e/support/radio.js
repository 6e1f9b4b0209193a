// A phone's own line to the emulators, which a test can really cut.
import { once } from 'node:events';
import net from 'node:net';
import { Transform } from 'node:stream';
import { lagOf } from '../../../dev/world/lag.js';

const delayBy = (ms) =>
    new Transform({
        transform(bytes, encoding, next) {
            setTimeout(() => this.push(bytes), ms);
            next();
        },
        flush: (end) => setTimeout(end, ms),
    });

let radioCount = 0;

export const startRadio = async (address) => {
    const sockets = new Set();
    const turn = radioCount++;
    const lags = { authPort: 0, firestorePort: lagOf('reads', turn), functionsPort: lagOf('calls', turn) };
    let up = true;

    const relay = async (port, lagMs) => {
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
                from.on('error', () => to.destroy()).on('close', () => sockets.delete(from));
                (from === far && lagMs ? from.pipe(delayBy(lagMs)) : from).pipe(to);
            }
        });
        await once(server.listen(0, address.host), 'listening');
        return server;
    };

    const names = Object.keys(lags);
    const servers = await Promise.all(names.map((name) => relay(address[name], lags[name])));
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
