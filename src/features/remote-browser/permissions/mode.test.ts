import { describeMode, keepSpecialBits, togglePermission, validateMode, WRITE_BIT } from './mode';

test.each(['', '64', '648', '6444', 'rwx', '-64'])('%j is not a mode', (text) => {
  expect(validateMode(text)).toBe('Enter three digits from 0 to 7, such as 644.');
});

test('toggling a permission changes one digit', () => {
  expect(togglePermission('644', 1, WRITE_BIT)).toBe('664');
});

test('a new mode keeps the special bits', () => {
  expect(keepSpecialBits('2775', '755')).toBe('2755');
});

test.each([
  ['644', false, 'You can edit it. Everyone can read it.'],
  ['600', false, 'Only you can edit it.'],
  ['640', false, "You can edit it. The group can read it. Others can't use it."],
  ['755', false, 'You can edit and run it. Everyone can read and run it.'],
  ['000', false, 'Nobody can use it.'],
  ['755', true, 'You can open and change it. Everyone can open it.'],
  ['777', true, 'Everyone can open and change it.'],
])('mode %s with isDirectory %s reads %j', (mode, isDirectory, expected) => {
  expect(describeMode(mode, isDirectory)).toBe(expected);
});
