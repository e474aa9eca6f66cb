// Runs startTestServer for a parent process. It sends `apiUrl` when it is ready and after each
// message, which names the method to call. It stops when the parent disconnects.
import { startTestServer } from './testServer.js';

const server = await startTestServer();
const reportReady = () => process.send(server.apiUrl);

process.on('message', methodName => server[methodName]().then(reportReady));
process.on('disconnect', server.stop);
reportReady();
