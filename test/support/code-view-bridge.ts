import { ChangeSet } from '@codemirror/state';
import { act, screen, waitFor } from '@testing-library/react-native';

// Plays the code view's side of Expo's DOM bridge. Import this module before the app.

const mockScripts: string[] = [];

jest.mock('react-native-webview', () => {
  const React = jest.requireActual('react');
  return {
    WebView({ ref, ...props }) {
      React.useImperativeHandle(ref, () => ({
        injectJavaScript: (script) => mockScripts.push(script),
      }));
      return React.createElement('WebView', props);
    },
  };
});

function getLastEvent(type: string) {
  const script = mockScripts.findLast((candidate) => candidate.includes(`"type":"${type}"`));
  return JSON.parse(/CustomEvent\("[^"]+",(.*)\)\);/.exec(script)[1]).detail.data;
}

async function callAction(actionId: string, ...args: unknown[]) {
  const data = JSON.stringify({ type: '$$native_action', data: { uid: '1', actionId, args } });
  await act(() => screen.UNSAFE_getByType('WebView').props.onMessage({ nativeEvent: { data } }));
  return getLastEvent('$$native_action_result').result;
}

/** Waits for the open document, and loads it as the code view does. */
export async function readEditorContent() {
  await screen.findByRole('button', { name: 'Find and replace' });
  const bufferId = await waitFor(() => {
    const { props } = getLastEvent('$$props');
    expect(props.bufferId).not.toBeNull();
    return props.bufferId;
  });
  return { bufferId, ...(await callAction('loadBuffer', bufferId)) };
}

export async function replaceEditorText(oldText: string, insert: string) {
  const { bufferId, text, revision } = await readEditorContent();
  const from = text.indexOf(oldText);
  const changes = ChangeSet.of({ from, to: from + oldText.length, insert }, text.length);
  await callAction('onEdit', bufferId, { revision: revision + 1, changes: changes.toJSON() });
}
