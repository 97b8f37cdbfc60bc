// `npm run dev`: migrates and seeds the database, then runs the API, the worker and Expo until Ctrl-C.
import { execFileSync, spawn } from 'node:child_process';

import concurrently from 'concurrently';

const SERVER_COMMAND = 'poetry -C server run python -m dev';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
const API_PORT = process.env.API_PORT ?? '8000';

execFileSync(`${SERVER_COMMAND} prepare`, { shell: true, stdio: 'inherit' });
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}\n`);

const server = concurrently(
  ['api', 'worker'].map((name) => ({ name, command: `${SERVER_COMMAND} ${name}` })),
  { killOthersOn: ['failure', 'success'] },
);

// Expo prints its QR code and reads shortcuts only when it has the terminal.
const expo = spawn('expo', ['start', 'dev', '--go', '--port', PREVIEW_PORT], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
});

const stopExpo = () => expo.kill();
server.result.then(stopExpo, stopExpo);
expo.on('exit', () => server.commands.forEach((command) => command.kill()));
