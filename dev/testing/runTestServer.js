// Runs startTestServer for a parent process. It sends `apiUrl` when it is ready and after each
// message, which requests a reset. It stops when the parent disconnects.
import { startTestServer } from './testServer.js';

const server = await startTestServer();
const reportReady = () => process.send(server.apiUrl);

process.on('message', () => server.reset().then(reportReady));
process.on('disconnect', server.stop);
reportReady();
