import { resolveCollisions } from './resolve-collisions';

const createFiles = (...names) => names.map((name) => ({ name, isDirectory: false }));
const createAnswer = (choice, appliesToAll = false) =>
  jest.fn(async () => ({ choice, appliesToAll }));

async function getTargetNames(options, askUser) {
  return (await resolveCollisions(options, askUser))?.map(({ targetName }) => targetName);
}

test.each([
  ['replace', ['a.jpg', 'b.jpg']],
  ['keep_both', ['a (1).jpg', 'b.jpg']],
  ['skip', ['b.jpg']],
])('the choice %s gives the names %j', async (choice, expectedNames) => {
  const options = { items: createFiles('a.jpg', 'b.jpg'), existingItems: createFiles('a.jpg') };

  expect(await getTargetNames(options, createAnswer(choice))).toEqual(expectedNames);
});

test('asks once when the answer applies to all', async () => {
  const files = createFiles('a', 'b', 'c');
  const askUser = createAnswer('replace', true);

  await resolveCollisions({ items: files, existingItems: files }, askUser);

  expect(askUser).toHaveBeenCalledTimes(1);
});

test('asks again when "replace all" meets a directory of the same name as a file', async () => {
  const existingItems = [...createFiles('a'), { name: 'b', isDirectory: true }];
  const askUser = createAnswer('skip').mockResolvedValueOnce({
    choice: 'replace',
    appliesToAll: true,
  });

  await resolveCollisions({ items: createFiles('a', 'b'), existingItems }, askUser);

  expect(askUser).toHaveBeenLastCalledWith(
    expect.objectContaining({ name: 'b', canReplace: false }),
  );
});

test('"keep both" for all does not number a dotfile on a server', async () => {
  const files = createFiles('a.php', '.env');
  const askUser = createAnswer('skip').mockResolvedValueOnce({
    choice: 'keep_both',
    appliesToAll: true,
  });

  const options = { items: files, existingItems: files, isRemote: true };

  expect(await getTargetNames(options, askUser)).toEqual(['a (1).php']);
});

test('a new name does not take the name of a later item', async () => {
  const options = { items: createFiles('a.jpg', 'a (1).jpg'), existingItems: createFiles('a.jpg') };

  expect(await getTargetNames(options, createAnswer('keep_both'))).toEqual([
    'a (2).jpg',
    'a (1).jpg',
  ]);
});

test('two items of one name get different names', async () => {
  const options = { items: createFiles('a.jpg', 'a.jpg'), existingItems: [] };

  expect(await getTargetNames(options, jest.fn())).toEqual(['a.jpg', 'a (1).jpg']);
});

test('cancelling resolves nothing', async () => {
  const options = { items: createFiles('b', 'a'), existingItems: createFiles('a') };

  expect(await resolveCollisions(options, async () => undefined)).toBeUndefined();
});
