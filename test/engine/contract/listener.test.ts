import {
  closeAfterTest,
  connectTo,
  getRejectionCode,
  network,
  readText,
  SHORT_TIMEOUT_MS,
  TIMEOUT_MS,
  writeTo,
} from './fixtures';

async function createListener(port = 0, address = '127.0.0.1') {
  return closeAfterTest(await network.createListener(address, port));
}

test('accepts a client that connected before the call', async () => {
  const listener = await createListener();
  await writeTo(await connectTo(listener.port), 'hello');

  const accepted = closeAfterTest(await listener.acceptSocket(TIMEOUT_MS));

  expect(await readText(accepted)).toBe('hello');
});

test('connects over every loopback address that the interfaces report', async () => {
  const interfaces = await network.getInterfaceAddresses();
  const loopbacks = interfaces.filter(({ address }) => ['127.0.0.1', '::1'].includes(address));
  expect(loopbacks).toContainEqual(
    expect.objectContaining({ address: '127.0.0.1', isIpv6: false }),
  );

  for (const { address } of loopbacks) {
    const listener = await createListener(0, address);
    const client = await connectTo(listener.port, address);
    const accepted = closeAfterTest(await listener.acceptSocket(TIMEOUT_MS));
    expect([accepted.remoteAddress, accepted.remotePort]).toEqual([address, client.localPort]);
  }
});

test('rejects an accept with ETIMEDOUT when no client connects', async () => {
  const listener = await createListener();

  expect(await getRejectionCode(listener.acceptSocket(SHORT_TIMEOUT_MS))).toBe('ETIMEDOUT');
});

test('rejects a port that is in use with EADDRINUSE', async () => {
  const listener = await createListener();

  expect(await getRejectionCode(createListener(listener.port))).toBe('EADDRINUSE');
});

test('close rejects a pending accept with ECANCELED', async () => {
  const listener = await createListener();
  const accept = listener.acceptSocket(0);

  listener.close();

  expect(await getRejectionCode(accept)).toBe('ECANCELED');
});

test('close frees the port at once, even with a connection open and an accept pending', async () => {
  const listener = await createListener();
  await connectTo(listener.port);
  closeAfterTest(await listener.acceptSocket(TIMEOUT_MS));
  void getRejectionCode(listener.acceptSocket(0));

  listener.close();

  expect((await createListener(listener.port)).port).toBe(listener.port);
});
