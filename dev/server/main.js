import { launchDevServer, onStopSignal } from './launch.js';

const server = await launchDevServer();
onStopSignal(server.close);
console.log(`The dev server is at ${server.url}`);
