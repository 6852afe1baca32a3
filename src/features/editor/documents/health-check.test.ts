import { bookmarksTable } from '@/store/schema/bookmarks';

import { startHttpServer } from '../../../../dev/http-server';
import { createEditorHarness } from '../../../../test/support/editor-harness';
import { uploadDocument } from './upload-document';

let editor;
let requestedPaths;

const isUploaded = () => editor.website.readText('page.txt').includes('ONE');

/** `getReply` returns the arguments of `writeHead`, or nothing to leave the request unanswered. */
async function uploadToSite(getReply) {
  editor = await createEditorHarness();
  requestedPaths = [];
  const website = await startHttpServer(0, (request, response) => {
    requestedPaths.push(request.url);
    const reply = getReply(request.url);
    if (reply) response.writeHead(...reply).end();
  });
  editor.addCleanup(website.close);
  const webRootUrl = `http://127.0.0.1:${website.port}`;
  editor.store.updateRow(bookmarksTable, editor.bookmarkId, { webRootUrl });
  const document = await editor.openRemote('page.txt');
  document.replaceText('one', 'ONE');
  return uploadDocument(editor.context, document.id);
}

test('a site that the upload broke is reported, from its web root alone', async () => {
  const { healthCheck } = await uploadToSite(() => [isUploaded() ? 500 : 200]);

  expect(await healthCheck.findFailure()).toBe(500);
  expect(requestedPaths).toEqual(['/', '/']);
});

test('an error that a script cache delays is reported', async () => {
  const { healthCheck } = await uploadToSite(() => [requestedPaths.length > 2 ? 502 : 200]);

  expect(await healthCheck.findFailure()).toBe(502);
});

test('a site that was failing before is not reported', async () => {
  const { healthCheck } = await uploadToSite(() => [503]);

  expect(await healthCheck.findFailure()).toBeNull();
});

test('a redirect of the web root is followed', async () => {
  const { healthCheck } = await uploadToSite((path) =>
    path === '/' ? [302, { location: '/en/' }] : [isUploaded() ? 500 : 200],
  );

  expect(await healthCheck.findFailure()).toBe(500);
});

test('a redirect to the edited file is not followed', async () => {
  const { healthCheck } = await uploadToSite(() => [302, { location: '/page.txt?step=1' }]);
  await healthCheck.findFailure();

  expect(new Set(requestedPaths)).toEqual(new Set(['/']));
});

test('a site that does not answer does not hold up the upload', async () => {
  const { outcome } = await uploadToSite(() => undefined);

  expect(outcome).toBe('uploaded');
});
