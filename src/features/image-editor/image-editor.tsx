import { getBaseName } from '@engine';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigator, type FileReference } from '@/features/navigation';
import { getImageUri, type FileVersion } from '@/features/viewer';
import { usePlatform } from '@/platform';
import type { Rect, Size } from '@/platform/image-editing';
import { Button, SegmentedControl, useDialogs } from '@/ui';

import { CaptionOverlay } from './caption/caption-overlay';
import { CaptionPanel } from './caption/caption-panel';
import { useCaptionRenderer } from './caption/use-caption-renderer';
import { CropOverlay } from './crop/crop-overlay';
import { CropPanel } from './crop/crop-panel';
import { EditorHeader } from './editor-header';
import { EditorLayout } from './editor-layout';
import { createEdit, getOutputSize, getRotatedSize, hasChanges } from './image-edit';
import { ResizePanel, type LengthDraft } from './resize-panel';
import { confirmDiscard } from './save-questions';
import { getSizeError } from './size-rules';
import { Stage } from './stage';
import { useSaveImage } from './use-save-image';

const TOOLS = [
  { value: 'crop', label: 'Crop' },
  { value: 'resize', label: 'Resize' },
  { value: 'caption', label: 'Caption' },
] as const;

type Tool = (typeof TOOLS)[number]['value'];

interface ImageEditorProps {
  file: FileReference;
  version: FileVersion;
  sourcePath: string;
  sourceSize: Size;
}

export default function ImageEditor({ file, version, sourcePath, sourceSize }: ImageEditorProps) {
  const { fileSystem } = usePlatform();
  const navigator = useNavigator();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const [edit, setEdit] = useState(() => createEdit(sourceSize));
  const [tool, setTool] = useState<Tool>('crop');
  const [draft, setDraft] = useState<LengthDraft | null>(null);
  const [isAnimated, setIsAnimated] = useState(false);
  const { canvas, preview, drawCaption } = useCaptionRenderer(edit, tool === 'caption');
  const { status, saveImage } = useSaveImage({
    file,
    version,
    sourcePath,
    isAnimated,
    drawCaption,
  });
  const name = getBaseName(file.path);
  const size = getOutputSize(edit);
  const isEdited = hasChanges(edit, sourceSize);

  usePreventRemove(isEdited && status !== 'saved', ({ data }) => {
    if (status === 'saving') return;
    void confirmDiscard(dialogs, name).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  const closeEditor = useEffectEvent(() => navigator.goBack());
  useEffect(() => {
    if (status === 'saved') closeEditor();
  }, [status]);

  function selectTool(newTool: Tool) {
    setDraft(null);
    setTool(newTool);
  }

  function requestSave() {
    // The resize panel explains what is wrong with the size.
    if (getSizeError(size) === undefined) void saveImage(edit);
    else setTool('resize');
  }

  function renderOverlay(imageFrame: Rect) {
    if (tool === 'crop') {
      return (
        <CropOverlay
          crop={edit.crop}
          ratio={edit.cropRatio}
          bounds={getRotatedSize(sourceSize, edit.rotation)}
          imageFrame={imageFrame}
          onChange={(crop) => setEdit({ ...edit, crop })}
        />
      );
    }
    if (!preview) return null;
    return (
      <CaptionOverlay
        center={edit.caption.center}
        preview={preview}
        imageFrame={imageFrame}
        hasOutline={tool === 'caption'}
        onMove={(center) => setEdit({ ...edit, caption: { ...edit.caption, center } })}
      />
    );
  }

  const panelProps = { edit, sourceSize, onChange: setEdit };
  const panels = {
    crop: <CropPanel {...panelProps} />,
    resize: <ResizePanel draft={draft} onDraftChange={setDraft} {...panelProps} />,
    caption: <CaptionPanel {...panelProps} />,
  };
  return (
    <>
      <EditorHeader
        name={name}
        subtitle={`${size.width} × ${size.height}`}
        action={
          <Button
            isCompact
            label="Save"
            isBusy={status === 'saving'}
            isDisabled={!isEdited || draft?.error !== undefined}
            onPress={requestSave}
            style={styles.save}
          />
        }
      />
      <EditorLayout
        isDisabled={status !== 'editing'}
        stage={
          <Stage
            uri={getImageUri(fileSystem, sourcePath, version)}
            sourceSize={sourceSize}
            edit={edit}
            isUncropped={tool === 'crop'}
            onAnimationFound={() => setIsAnimated(true)}
            renderOverlay={renderOverlay}
          />
        }
        toolPicker={
          <SegmentedControl<Tool> label="Tool" options={TOOLS} value={tool} onChange={selectTool} />
        }
        panel={panels[tool]}
      />
      {canvas}
    </>
  );
}

const styles = StyleSheet.create({ save: { marginHorizontal: 8 } });
