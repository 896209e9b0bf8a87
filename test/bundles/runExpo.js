import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../..');

const NO_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: '',
  PASSKEY_DOMAIN: '',
  GOOGLE_MAPS_KEY: '',
  BUGSNAG_API_KEY: '',
};
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_DOTENV: '1',
};

/** Runs Expo on the phone app with only the given build settings, and gives what it prints. */
export async function runExpo(args, settings) {
  const env = { ...process.env, ...OFFLINE, ...NO_SETTINGS, ...settings };
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], { cwd: ROOT, env });
  return stdout;
}
