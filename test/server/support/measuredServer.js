// A world's functions in a process of their own, which answers any message with the memory it uses.
import express from 'express';
import { createDevServer } from '../../../dev/server/devServer.js';
import { functionsRouter } from '../../../dev/world/hostFunctions.js';
import { listen } from '../../../dev/world/http.js';

const server = createDevServer(JSON.parse(process.argv[2]));
const { port } = await listen(express().use(functionsRouter(server)));

let peak = 0;
const sample = () => (peak = Math.max(peak, process.memoryUsage.rss()));
setInterval(sample, 5);

process.on('message', () => {
    process.send({ peakMb: sample() / 1024 ** 2, nowMb: process.memoryUsage.rss() / 1024 ** 2 });
    peak = 0;
});
process.on('disconnect', () => process.exit());
process.send({ port });
