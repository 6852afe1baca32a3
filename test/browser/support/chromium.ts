import fs from 'node:fs';
import path from 'node:path';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  landscapePhone: { width: 844, height: 390 },
  tablet: { width: 1194, height: 834 },
  portraitTablet: { width: 834, height: 1194 },
};

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

export function getLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-quic', '--font-render-hinting=none'] };
}
