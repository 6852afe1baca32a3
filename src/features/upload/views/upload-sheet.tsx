import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useErrorToast } from '@/features/connections';
import { useLocalLibrary } from '@/features/local-library';
import { usePlatform } from '@/platform';
import { useSetting } from '@/store';
import { uploadOptionsSetting } from '@/store/schema/upload';
import { Button, QuickActions, SheetHeading, Text, useDialogs, type QuickAction } from '@/ui';

import { describeItemCount, describeSize } from '../describe-selection';
import { explainDenial } from '../prompts';
import type { UploadDraft } from '../upload-draft';
import type { PickedEntry, UploadItem } from '../upload-item';
import { pickLocalEntries } from './local-picker';
import { SelectionStrip } from './selection-strip';
import { UploadOptionsForm } from './upload-options-form';

export type SheetAction = 'upload' | 'camera';

interface UploadSheetProps {
  title: string;
  draft: UploadDraft;
  onClose: (action: SheetAction) => void;
}

export function UploadSheet({ title, draft, onClose }: UploadSheetProps) {
  const { media } = usePlatform();
  const library = useLocalLibrary();
  const dialogs = useDialogs();
  const showError = useErrorToast();
  const { items, removesLocation } = useStore(draft.state);
  const [options, setOptions] = useSetting(uploadOptionsSetting);
  const [isAdding, setIsAdding] = useState(false);

  async function pickLocalFiles(): Promise<PickedEntry[]> {
    const entries = (await pickLocalEntries(dialogs)) ?? [];
    return entries.map(({ name, path }) => ({
      name,
      path: library.getAbsolutePath(path),
      origin: 'local',
    }));
  }

  async function pickPhotos(): Promise<PickedEntry[]> {
    const files = await media.pickFromLibrary();
    if (files !== 'denied') return files.map((file) => ({ ...file, origin: 'library' }));
    await explainDenial(dialogs, media, 'photos');
    return [];
  }

  async function addEntries(pickEntries: () => Promise<PickedEntry[]>) {
    setIsAdding(true);
    try {
      await draft.addEntries(await pickEntries());
    } catch (error) {
      showError(error);
    }
    setIsAdding(false);
  }

  async function removeItem(item: UploadItem) {
    const isConfirmed =
      item.origin !== 'camera' ||
      (await dialogs.confirmAction({
        title: `Discard ${item.name}?`,
        message: "It isn't saved anywhere else.",
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (isConfirmed) await draft.removeItems([item]);
  }

  const sources: QuickAction[] = [
    { label: 'Local Files', icon: Folder, onPress: () => void addEntries(pickLocalFiles) },
    { label: 'Photos', icon: Images, onPress: () => void addEntries(pickPhotos) },
  ];
  if (media.hasCamera())
    sources.push({ label: 'Camera', icon: Camera, onPress: () => onClose('camera') });

  return (
    <>
      <SheetHeading
        title={title}
        trailing={isAdding && <ActivityIndicator aria-label="Adding" />}
      />
      <QuickActions actions={sources.map((source) => ({ ...source, isDisabled: isAdding }))} />
      {items.length === 0 ? (
        <Text variant="metadata" color="textSecondary" isCentered style={styles.hint}>
          Choose what to upload. You can resize photos next.
        </Text>
      ) : (
        <>
          <SelectionStrip
            items={items}
            onRemove={(item) => void removeItem(item).catch(showError)}
          />
          <UploadOptionsForm
            items={items}
            options={options}
            onChangeOptions={setOptions}
            removesLocation={removesLocation}
            onChangeRemovesLocation={(isOn) => draft.state.setState({ removesLocation: isOn })}
          />
          <View style={styles.footer}>
            <Text variant="metadata" color="textSecondary" isCentered>
              {describeSize(items, options)}
            </Text>
            <Button
              label={`Upload ${describeItemCount(items)}`}
              isDisabled={isAdding}
              onPress={() => onClose('upload')}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: 8 }, footer: { gap: 10 } });
