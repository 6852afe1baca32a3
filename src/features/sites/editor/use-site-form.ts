import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { SiteFields } from '@/features/connections';
import { useVault, useVaultState, type NamedKeyPair } from '@/features/master-password';
import { useAppStore, useRows } from '@/store';
import { bookmarksTable, type Bookmark } from '@/store/schema/bookmarks';
import { defaultPassiveSetting } from '@/store/schema/settings';
import { playResultHaptic, type InputProps } from '@/ui';

import {
  createBlankForm,
  createBookmarkForm,
  splitHost,
  validateForm,
  type SiteForm,
  type SiteFormErrors,
} from './site-form';

/** In the order of the screen. */
const TEXT_FIELDS = [
  'name',
  'groupName',
  'host',
  'port',
  'username',
  'password',
  'startPath',
  'webRootUrl',
] as const;
type TextFieldName = (typeof TEXT_FIELDS)[number];

/** What the editor may show of a stored credential. */
interface StoredLogin {
  hasPassword: boolean;
  key?: Omit<NamedKeyPair, 'privateKey'>;
}

export interface SiteFormController {
  form: SiteForm;
  errors: SiteFormErrors;
  storedLogin: StoredLogin;
  isDirty: boolean;
  changeForm: (changes: Partial<SiteForm>) => void;
  getInputProps: (name: TextFieldName) => Omit<InputProps, 'label'> & { error?: string };
  /** Shows the errors and returns undefined when the form is invalid. */
  submitForm: (options: {
    needsName: boolean;
  }) => { form: SiteForm; fields: SiteFields } | undefined;
}

function useStoredLogin(credentialRef: string | undefined): StoredLogin {
  const vault = useVault();
  const { isLocked } = useVaultState();
  const [storedLogin, setStoredLogin] = useState<StoredLogin>({ hasPassword: false });
  useEffect(() => {
    if (credentialRef === undefined || isLocked) return;
    vault.getCredential(credentialRef).then(
      ({ password, key } = {}) => {
        const publicParts = key && { ...key, privateKey: undefined };
        setStoredLogin({ hasPassword: Boolean(password), key: publicParts });
      },
      () => setStoredLogin({ hasPassword: false }),
    );
  }, [vault, credentialRef, isLocked]);
  return storedLogin;
}

export function useSiteForm(bookmark: Bookmark | undefined): SiteFormController {
  const store = useAppStore();
  const vault = useVault();
  const storedLogin = useStoredLogin(bookmark?.credentialRef);
  const [initialForm] = useState(() =>
    bookmark
      ? createBookmarkForm(bookmark)
      : createBlankForm(store.getSetting(defaultPassiveSetting)),
  );
  const [form, setForm] = useState(initialForm);
  const [checkedFields, setCheckedFields] = useState<string[]>([]);
  const inputs = useRef(new Map<TextFieldName, TextInput | null>());

  // Whoever resets the master password must not find a typed secret behind the Unlock screen.
  useEffect(
    () =>
      vault.subscribeToReset(() =>
        Promise.resolve(setForm((current) => ({ ...current, password: '', key: null }))),
      ),
    [vault],
  );

  const otherSites = useRows(bookmarksTable).filter(({ id }) => id !== bookmark?.id);
  const hasStoredKey = storedLogin.key !== undefined;
  // A field shows its error once the user has left it or submitted, and loses it when corrected.
  const errors = Object.fromEntries(
    Object.entries(validateForm(splitHost(form), otherSites, hasStoredKey).errors).filter(
      ([name]) => checkedFields.includes(name),
    ),
  );

  function changeText(name: TextFieldName, text: string) {
    const keepsPassword = name === 'password' && text === '' && storedLogin.hasPassword;
    setForm((current) => {
      const newForm = { ...current, [name]: keepsPassword ? null : text };
      // A typed address is split only when it is complete, on leaving the field.
      const isPastedHost = name === 'host' && Math.abs(text.length - current.host.length) > 1;
      return isPastedHost ? splitHost(newForm) : newForm;
    });
  }

  function leaveField(name: TextFieldName) {
    if (name === 'host') setForm(splitHost);
    if (form[name]) setCheckedFields((names) => [...names, name]);
  }

  return {
    form,
    errors,
    storedLogin,
    isDirty: JSON.stringify(form) !== JSON.stringify(initialForm),
    changeForm: (changes) => setForm((current) => ({ ...current, ...changes })),
    getInputProps(name) {
      const nextName = TEXT_FIELDS.at(TEXT_FIELDS.indexOf(name) + 1);
      return {
        ref: (input) => void inputs.current.set(name, input),
        value: form[name] ?? '',
        error: errors[name],
        returnKeyType: nextName ? 'next' : 'done',
        submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
        onChangeText: (text) => changeText(name, text),
        onBlur: () => leaveField(name),
        onSubmitEditing: () => nextName && inputs.current.get(nextName)?.focus(),
      };
    },
    submitForm({ needsName }) {
      const splitForm = splitHost(form);
      const result = needsName
        ? validateForm(splitForm, otherSites, hasStoredKey)
        : validateForm(
            { ...splitForm, name: splitForm.name.trim() || 'this site' },
            [],
            hasStoredKey,
          );
      setForm(splitForm);
      if (result.fields) return { form: splitForm, fields: result.fields };
      setCheckedFields((names) => [...names, ...Object.keys(result.errors)]);
      playResultHaptic(false);
      // Focusing scrolls the first error into view. The key's error is beside the username.
      const firstInvalidName = TEXT_FIELDS.find((name) => name in result.errors) ?? 'username';
      inputs.current.get(firstInvalidName)?.focus();
      return undefined;
    },
  };
}
