import { EventEmitter, once } from 'node:events';
import fs from 'node:fs';

import { encodeAttributes } from '@engine/sftp/attributes';
import { PacketType } from '@engine/sftp/packets';
import { StatusCode } from '@engine/sftp/status';

import { createStatusReply, type SftpReply } from '../../../dev/demo/sftp-file-system';
import type { SftpServerConfig } from '../../../dev/demo/sftp-server';
import { createContent, startSite } from '../session/test-site';

const CONTENT = createContent('line', 400_000);

async function openSite(interceptRequest: SftpServerConfig['interceptRequest']) {
  const site = await startSite('sftp', { sftp: { interceptRequest } });
  site.remote.writeFile('site/file', CONTENT);
  const { session } = await site.launch();
  async function downloadContent() {
    await session.downloadFile('/site/file', site.local.getPath('file'));
    return site.local.readFile('file');
  }
  return { ...site, session, download: downloadContent };
}

/** Withholds the replies to `name` until `count` are pending, and then sends them last first. */
function reverseReplies(name: string, count: number): SftpServerConfig['interceptRequest'] {
  const senders: (() => void)[] = [];
  return (operation) => {
    const reply = operation.run();
    if (operation.name !== name || senders.length >= count) return reply;
    return new Promise((resolve) => {
      senders.push(() => resolve(reply));
      if (senders.length === count) senders.reverse().forEach((sendReply) => sendReply());
    });
  };
}

function createNameReply(names: string[]): SftpReply {
  const attributes = encodeAttributes({ size: CONTENT.length, permissions: 0o100644 });
  const fields = names.flatMap((name) => [Buffer.from(name), Buffer.alloc(0), ...attributes]);
  return { type: PacketType.NAME, fields: [names.length, ...fields] };
}

/** Adds `names` to the first batch of every listing. */
function listExtraNames(names: string[]): SftpServerConfig['interceptRequest'] {
  return ({ name, run }) => {
    const reply = run();
    const isBatch = name === 'READDIR' && reply?.type === PacketType.NAME;
    return isBatch ? createNameReply(['file', ...names]) : reply;
  };
}

describe('pipelining', () => {
  test('a download is right when the EOF overtakes all of its data', async () => {
    const readCount = Math.ceil(CONTENT.length / 32_768) + 1;
    const { download } = await openSite(reverseReplies('READ', readCount));

    expect(await download()).toBe(CONTENT);
  });

  test('an upload sends many writes before the first is confirmed', async () => {
    const { session, local, remote } = await openSite(reverseReplies('WRITE', 10));

    await session.uploadFile(local.writeFile('file', CONTENT), '/copy');

    expect(remote.readFile('copy')).toBe(CONTENT);
  });

  test('a listing is whole when its EOF overtakes the entries', async () => {
    const { session } = await openSite(reverseReplies('READDIR', 3));

    expect((await session.listDirectory('/site')).entries).toMatchObject([{ name: 'file' }]);
  });

  test('a tree keeps many files in flight', async () => {
    const { session, local, remote } = await openSite(reverseReplies('OPEN', 50));
    for (let index = 0; index < 50; index += 1) local.writeFile(`tree/${index}`, 'content');

    await session.uploadDirectory(local.getPath('tree'), '/tree');

    expect(remote.listFiles('tree')).toHaveLength(50);
  });
});

describe('sizes', () => {
  test('a download is right when the server returns less than each read asks for', async () => {
    const { download } = await openSite(({ run }) => {
      const reply = run();
      if (reply?.type !== PacketType.DATA) return reply;
      return { ...reply, fields: [(reply.fields[0] as Uint8Array).subarray(0, 10_000)] };
    });

    expect(await download()).toBe(CONTENT);
  });

  test('a download includes what was appended after its size was read', async () => {
    const site = await openSite(({ name, run }) => {
      if (name === 'OPEN') fs.appendFileSync(site.remote.getPath('site/file'), CONTENT);
      return run();
    });

    expect(await site.download()).toBe(CONTENT + CONTENT);
  });

  test('a download that ends early does not replace the local copy', async () => {
    const { download, local } = await openSite(({ name, run }) =>
      name === 'READ' ? createStatusReply(StatusCode.EOF, '') : run(),
    );
    local.writeFile('file', 'valid');

    await expect(download()).rejects.toMatchObject({ code: 'verification_failed' });
    expect(local.readFile('file')).toBe('valid');
  });

  test('a save that the server confirms without storing it keeps the live file', async () => {
    const { session, local, remote } = await openSite(({ name, run }) =>
      name === 'WRITE' ? undefined : run(),
    );

    const save = session.uploadFile(local.writeFile('draft', 'new'), '/site/file');

    await expect(save).rejects.toMatchObject({ code: 'verification_failed' });
    expect(remote.readTree('site')).toEqual({ '/file': CONTENT });
  });
});

describe('hostile listings', () => {
  const HOSTILE_NAMES = ['../escaped', '/absolute', 'a/../../escaped', '', 'nul\0'];

  test('names that would leave their directory are dropped and counted', async () => {
    const { session } = await openSite(listExtraNames(HOSTILE_NAMES));

    expect(await session.listDirectory('/site')).toMatchObject({
      entries: [{ name: 'file' }],
      isComplete: false,
      unparsedLineCount: HOSTILE_NAMES.length,
    });
  });

  test('a download writes nothing outside its directory, and reports the listing', async () => {
    const { session, local, remote } = await openSite(listExtraNames(HOSTILE_NAMES));
    remote.writeFile('escaped', CONTENT);

    const download = session.downloadDirectory('/site', local.getPath('site'));

    await expect(download).rejects.toMatchObject({ failures: [{ code: 'listing_incomplete' }] });
    expect(local.listFiles()).toEqual(['site/file']);
  });

  test('nothing is deleted from an incomplete listing', async () => {
    const { session, remote } = await openSite(listExtraNames(HOSTILE_NAMES));

    await expect(session.deleteEntry('/site')).rejects.toMatchObject({
      code: 'listing_incomplete',
    });
    expect(remote.listFiles()).toEqual(['site/file']);
  });

  test('an endless listing hits a limit', async () => {
    const endlessBatch = createNameReply(['n'.repeat(200_000)]);
    const { session } = await openSite(({ name, run }) =>
      name === 'READDIR' ? endlessBatch : run(),
    );

    await expect(session.listDirectory('/site')).rejects.toMatchObject({ code: 'limit_exceeded' });
  });
});

test('a live file survives a failed merge on a server that confirms every MKDIR', async () => {
  const { session, local, remote } = await openSite(({ name, run }) => {
    if (name === 'WRITE') throw new Error('quota');
    return name === 'MKDIR' ? undefined : run();
  });
  local.writeFile('site/file', 'new');

  const upload = session.uploadDirectory(local.getPath('site'), '/site');

  await expect(upload).rejects.toMatchObject({ code: 'remote_disk_full' });
  expect(remote.readTree('site')).toEqual({ '/file': CONTENT });
});

test('a name that is not UTF-8 is downloaded under a valid local name', async () => {
  const { session, local, remote } = await openSite(({ run }) => run());
  fs.writeFileSync(Buffer.from(remote.getPath('site/caf\xe9'), 'latin1'), 'content');

  await session.downloadDirectory('/site', local.getPath('site'));

  expect(local.readFile('site/caf%E9')).toBe('content');
});

test('a request that is never answered is repeated on a new connection', async () => {
  const events = new EventEmitter();
  let isStalled = true;
  const { session } = await openSite(({ name, run }) => {
    if (name !== 'OPENDIR' || !isStalled) return run();
    events.emit('stalled');
    return new Promise(() => {});
  });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const listing = session.listDirectory('/site');
  await once(events, 'stalled');
  isStalled = false;

  jest.advanceTimersByTime(20_000);
  jest.useRealTimers();

  expect((await listing).entries).toMatchObject([{ name: 'file' }]);
});

test('changing modes is reported as unavailable once the server lacks it', async () => {
  const { session } = await openSite(({ name, run }) =>
    name === 'SETSTAT' ? createStatusReply(StatusCode.OP_UNSUPPORTED, 'No modes here') : run(),
  );

  await expect(session.changeMode('/site/file', '600')).rejects.toMatchObject({
    serverReply: 'No modes here',
  });
  expect(await session.getCapabilities()).toEqual({ canChangeMode: false });
});
