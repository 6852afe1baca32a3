import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Button, DialogHost, DialogProvider, useBackButton, useDialogs } from '.';

const handlers = new Set();
const goUp = jest.fn();

beforeEach(() => {
  goUp.mockClear();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});

/** Calls the newest handler first, as Android does. */
function pressBackButton() {
  return act(async () => [...handlers].reverse().some((handler) => handler()));
}

function DirectoryScreen({ canGoUp }) {
  const dialogs = useDialogs();
  useBackButton(canGoUp, goUp);
  return <Button label="Open" onPress={() => dialogs.showSheet({ label: 'Sheet' }, () => null)} />;
}

function createTree(canGoUp) {
  return (
    <DialogProvider>
      <DialogHost>
        <DirectoryScreen canGoUp={canGoUp} />
      </DialogHost>
    </DialogProvider>
  );
}

test('a screen that starts listening beneath a sheet does not get the press', async () => {
  render(createTree(false));
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  screen.rerender(createTree(true));

  await pressBackButton();

  expect(goUp).not.toHaveBeenCalled();
});

test('the screen gets the press after the one that closes the sheet', async () => {
  render(createTree(true));
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  await pressBackButton();
  await pressBackButton();

  expect(goUp).toHaveBeenCalledTimes(1);
});
