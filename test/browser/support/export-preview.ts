import { execFileSync } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

/** Builds the production bundle of the dev entry point. SKIP_EXPORT=1 reuses the last one. */
export default function exportPreview() {
  if (process.env.SKIP_EXPORT) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
