import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { EXPO_CLI, MOBILE } from '../scripts/setup.js';

export const FIRST_LOAD_BUDGET = 835_000;
export const ANDROID_BUDGET = 7_500_000;

/** React Native has no Hermes compiler for Linux on Arm. */
export const CAN_MAKE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const WEB_BUILD = path.join(MOBILE, 'dist');
const GIVE_UP_AFTER_MS = 10 * 60_000;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Runs Expo's command line with no network. Resolves to what it printed. */
export async function runExpo(args, { cwd = MOBILE, program = EXPO_CLI } = {}) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const options = { cwd, env, timeout: GIVE_UP_AFTER_MS };
  return (await promisify(execFile)(process.execPath, [program, ...args], options)).stdout;
}

/** The gzipped size of the scripts that the web build's page names. */
export function firstLoadBytes() {
  const read = (file) => readFileSync(path.join(WEB_BUILD, file));
  const scripts = [...String(read('index.html')).matchAll(/<script src="([^"]+)"/g)];
  return sum(scripts.map(([, file]) => gzipSync(read(file)).length));
}

/** Exports the app for a phone. Resolves to the size of its bundle and every asset that it uses. */
export async function exportedBytes(platform, { bytecode }) {
  const folder = mkdtempSync(path.join(os.tmpdir(), `${platform}-export-`));
  const options = ['--platform', platform, '--output-dir', folder];
  try {
    await runExpo(['export', ...options, ...(bytecode ? [] : ['--no-bytecode'])]);
    const metadata = JSON.parse(readFileSync(path.join(folder, 'metadata.json')));
    const { bundle, assets } = metadata.fileMetadata[platform];
    const files = [bundle, ...assets.map((asset) => asset.path)];
    return sum(files.map((file) => statSync(path.join(folder, file)).size));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export const androidBytes = () => exportedBytes('android', { bytecode: true });
