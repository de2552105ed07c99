import { spawn } from 'node:child_process';
import { ensureInstalled, EXPO_CLI, MOBILE } from './setup.js';

ensureInstalled();

// The phone asks the computer that served its bundle, so the server must answer on the network.
process.env.HOST ??= '0.0.0.0';
await import('../Server/index.js');

const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--go', ...process.argv.slice(2)], {
  cwd: MOBILE,
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: process.env.PORT },
  stdio: 'inherit',
});
expo.on('exit', () => process.kill(process.pid, 'SIGINT'));
process.on('exit', () => expo.kill());
