import { getExtension, getFileCategory, type FileCategory } from '@/ui';

const TEXT_CATEGORIES: FileCategory[] = ['code', 'config', 'text', 'log', 'unknown'];
const TEXT_EXTENSIONS = ['csv', 'tsv'];
const EDITABLE_IMAGE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp', 'heic', 'heif'];

/** Returns the editor that a file's Edit action opens, or undefined when it has none. */
export function getEditorKind(name: string): 'text' | 'image' | undefined {
  const extension = getExtension(name);
  if (EDITABLE_IMAGE_EXTENSIONS.includes(extension)) return 'image';
  const isText =
    TEXT_CATEGORIES.includes(getFileCategory(name)) || TEXT_EXTENSIONS.includes(extension);
  return isText ? 'text' : undefined;
}
