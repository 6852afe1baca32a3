import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as waitFor } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/phone-export');
const DOM_DIRECTORY = path.join(EXPORT_DIRECTORY, 'www.bundle');
/** Workers are children of one runner, so its process ID identifies the run. */
const LOCK_DIRECTORY = path.join(ROOT_DIRECTORY, `build/browser-results/export-${process.ppid}`);
const RESULT_PATH = path.join(LOCK_DIRECTORY, 'result');

/** Give it to `test.setTimeout` in the hook that calls `exportPhoneBundle`. */
export const EXPORT_TIMEOUT_MS = 600_000;

/** A phone stores an export's assets beside its pages, each under its hash and extension. */
function installAssets() {
  const metadata = JSON.parse(
    fs.readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  for (const asset of metadata.fileMetadata.android.assets) {
    if (!asset.path.startsWith('assets/')) continue;
    const installedPath = path.join(DOM_DIRECTORY, `${path.basename(asset.path)}.${asset.ext}`);
    fs.copyFileSync(path.join(EXPORT_DIRECTORY, asset.path), installedPath);
  }
}

async function runExport() {
  const options = ['--platform', 'android', '--output-dir', EXPORT_DIRECTORY];
  // As in .ci/check-phone-export, so that the two share Metro's cache.
  if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');
  await promisify(execFile)('npx', ['expo', 'export', ...options], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  installAssets();
}

/** Exports the phone app once per run. SKIP_EXPORT=1 reuses the last export. */
export async function exportPhoneBundle() {
  if (process.env.SKIP_EXPORT && fs.existsSync(DOM_DIRECTORY)) return;
  const isFirstWorker = fs.mkdirSync(LOCK_DIRECTORY, { recursive: true }) !== undefined;
  if (isFirstWorker) fs.writeFileSync(RESULT_PATH, await runExport().then(() => '', String));
  while (!fs.existsSync(RESULT_PATH)) await waitFor(500);
  const errorMessage = fs.readFileSync(RESULT_PATH, 'utf8');
  if (errorMessage !== '') throw new Error(errorMessage);
}

/** The export names its pages by hash, so a page is found by text in its script. */
function findPage(scriptText: string) {
  const readFile = (name: string) => fs.readFileSync(path.join(DOM_DIRECTORY, name), 'utf8');
  const pageNames = fs.readdirSync(DOM_DIRECTORY).filter((name) => name.endsWith('.html'));
  const pageName = pageNames.find((name) =>
    [...readFile(name).matchAll(/<script[^>]* src="([^"]+)"/g)].some(([, scriptName]) =>
      readFile(scriptName).includes(scriptText),
    ),
  );
  if (!pageName) throw new Error(`no DOM component's script contains "${scriptText}"`);
  return pathToFileURL(path.join(DOM_DIRECTORY, pageName)).href;
}

interface DomComponentOptions {
  /** A string literal that only this component's script contains. */
  scriptText: string;
  props: Record<string, unknown>;
  /** The function props. They run in Node, as they run outside the web view on a phone. */
  actions: Record<string, (...args: any[]) => unknown>;
}

/**
 * Loads a DOM component of the phone export from `file://`, and plays the app's side of Expo's
 * web-view bridge. The browser needs --allow-file-access-from-files, as the web view has it.
 */
export async function loadDomComponent(page: Page, options: DomComponentOptions) {
  const { actions } = options;
  const initialProps = { names: Object.keys(actions), props: options.props };
  let marshalledProps = initialProps;

  async function emitEvent(type: string, data: unknown) {
    const eventJson = JSON.stringify({ detail: { type, data } });
    await page.evaluate(`window.dispatchEvent(new CustomEvent('$$dom_event', ${eventJson})); true`);
  }

  await page.exposeFunction('postToApp', async (json: string) => {
    const { type, data } = JSON.parse(json);
    if (type === '$$dom_ready') await emitEvent('$$props', marshalledProps);
    if (type !== '$$native_action') return;
    const { uid, actionId, args } = data;
    const outcome = await Promise.resolve(actions[actionId](...args)).then(
      (result) => ({ result }),
      (error) => ({ error: { message: error.message } }),
    );
    await emitEvent('$$native_action_result', { uid, actionId, ...outcome });
  });
  const injectedJson = JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps });
  await page.addInitScript(`window.ReactNativeWebView = {
    postMessage: (json) => void window.postToApp(json).catch(() => {}),
    injectedObjectJson: () => ${JSON.stringify(injectedJson)},
  }`);
  await page.goto(findPage(options.scriptText));

  return {
    setProps(props: Record<string, unknown>) {
      marshalledProps = { ...marshalledProps, props: { ...marshalledProps.props, ...props } };
      return emitEvent('$$props', marshalledProps);
    },
    /** Returns nothing, as on a phone. */
    async callRefMethod(name: string, ...args: unknown[]) {
      await page.evaluate(`window._domRefProxy.${name}(...${JSON.stringify(args)}); true`);
    },
  };
}
