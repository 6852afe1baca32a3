import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useEffect, useEffectEvent, useState } from 'react';

import { saveBookmark, useErrorToast } from '@/features/connections';
import { useVault } from '@/features/master-password';
import { useNavigator } from '@/features/navigation';
import { createId, useAppStore, useRow, useRows } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import {
  Card,
  FieldRow,
  Header,
  IconButton,
  Screen,
  ScrollContent,
  Section,
  TextButton,
  useDialogs,
} from '@/ui';

import { getGroupNames } from '../list/site-list-items';
import { AdvancedSection } from './advanced-section';
import { ConnectionTestButton } from './connection-test-button';
import { IdentitySection } from './identity-section';
import { LoginSection } from './login-section';
import { ServerSection } from './server-section';
import { mergeCredential } from './site-form';
import { useSiteForm, type SiteFormController } from './use-site-form';

/** Asks before any navigation, gesture or back button removes the screen. */
function useDiscardGuard(isEnabled: boolean) {
  const dialogs = useDialogs();
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data }) => {
    void dialogs
      .confirmAction({
        title: 'Discard your changes?',
        message: "What you entered for this site isn't saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}

function NameCard({ form, changeForm, getInputProps }: SiteFormController) {
  const dialogs = useDialogs();
  const groupNames = getGroupNames(useRows(bookmarksTable));

  function showGroupMenu() {
    dialogs.showActionMenu({
      title: 'Folder',
      actions: [...groupNames, ''].map((groupName) => ({
        label: groupName || 'No folder',
        isChecked: groupName === form.groupName,
        onPress: () => changeForm({ groupName }),
      })),
    });
  }

  return (
    <Card>
      <FieldRow
        label="Name"
        placeholder="My website"
        autoCapitalize="words"
        {...getInputProps('name')}
      />
      <FieldRow
        label="Folder"
        placeholder="None"
        autoCapitalize="words"
        trailing={
          groupNames.length > 0 && (
            <IconButton
              icon={ChevronsUpDown}
              label="Choose a folder"
              color="textSecondary"
              size={18}
              onPress={showGroupMenu}
            />
          )
        }
        {...getInputProps('groupName')}
      />
    </Card>
  );
}

export function SiteEditorScreen({ bookmarkId }: { bookmarkId?: string }) {
  const store = useAppStore();
  const vault = useVault();
  const navigator = useNavigator();
  const showErrorToast = useErrorToast();
  // Fixed in advance, so that saving again after a failed write does not add a second site.
  const [id] = useState(() => bookmarkId ?? createId());
  const bookmark = useRow(bookmarksTable, id);
  const controller = useSiteForm(bookmark);
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');
  const { getInputProps } = controller;

  useDiscardGuard(controller.isDirty && status !== 'saved');
  // Leaving in an effect lets the guard switch off first.
  const leaveScreen = useEffectEvent(() => navigator.goBack());
  useEffect(() => {
    if (status === 'saved') leaveScreen();
  }, [status]);

  async function saveSite() {
    const submission = controller.submitForm({ needsName: true });
    if (!submission) return;
    const { form, fields } = submission;
    setStatus('saving');
    try {
      const keepsCredential = form.password === null && form.key === null;
      const stored = bookmark && (await vault.getCredential(bookmark.credentialRef));
      const credential = keepsCredential ? undefined : mergeCredential(form, stored);
      await saveBookmark({ store, vault }, { id, fields, credential });
      setStatus('saved');
    } catch (error) {
      showErrorToast(error);
      setStatus('editing');
    }
  }

  return (
    <Screen>
      <Header
        title={bookmarkId ? 'Edit site' : 'New site'}
        left={<TextButton label="Cancel" onPress={() => navigator.goBack()} />}
        right={
          <TextButton
            label="Save"
            isStrong
            isDisabled={status !== 'editing'}
            onPress={() => void saveSite()}
          />
        }
      />
      <ScrollContent>
        <NameCard {...controller} />
        <ServerSection {...controller} />
        <LoginSection {...controller} />
        <Section title="Website">
          <Card>
            <FieldRow
              label="Start path"
              placeholder="Home folder"
              {...getInputProps('startPath')}
            />
            <FieldRow
              label="Web root"
              placeholder="URL of the start path"
              keyboardType="url"
              {...getInputProps('webRootUrl')}
            />
          </Card>
        </Section>
        <ConnectionTestButton {...controller} credentialRef={bookmark?.credentialRef} />
        <AdvancedSection {...controller} />
        <IdentitySection form={controller.form} />
      </ScrollContent>
    </Screen>
  );
}
