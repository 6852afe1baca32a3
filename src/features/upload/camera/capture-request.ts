import { splitExtension } from '@engine';

import type { ExternalFile } from '@/platform/file-exchange';

type DeliverCapture = (file: ExternalFile | undefined) => void;

// A route's parameters cannot carry a callback, and only one camera screen exists at a time.
let deliverCapture: DeliverCapture | undefined;

/** Resolves when the camera screen calls `finishCapture`. */
export function waitForCapture(): Promise<ExternalFile | undefined> {
  finishCapture(undefined);
  return new Promise((resolve) => (deliverCapture = resolve));
}

export function finishCapture(file: ExternalFile | undefined): void {
  deliverCapture?.(file);
  deliverCapture = undefined;
}

/** Returns, for example, `photo-20270111-094100.jpg`, which needs no escaping in a URL. */
export function getCaptureName(mode: 'photo' | 'video', path: string, time: Date): string {
  const formatParts = (...parts: number[]) =>
    parts.map((part) => `${part}`.padStart(2, '0')).join('');
  const day = formatParts(time.getFullYear(), time.getMonth() + 1, time.getDate());
  const timeOfDay = formatParts(time.getHours(), time.getMinutes(), time.getSeconds());
  return `${mode}-${day}-${timeOfDay}${splitExtension(path).extension}`;
}
