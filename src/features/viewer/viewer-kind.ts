import { getExtension, getFileCategory, type FileCategory } from '@/ui';

export type ViewerKind =
  | 'log'
  | 'text'
  | 'image'
  | 'pdf'
  | 'video'
  | 'audio'
  | 'word'
  | 'slides'
  | 'spreadsheet'
  | 'system'
  | 'too_large'
  | 'unsupported';

/** Documents are parsed in a web view's memory, where they take many times their size. */
export const MAX_DOCUMENT_BYTE_COUNT = 50_000_000;

export const DELIMITED_EXTENSIONS = ['csv', 'tsv'];
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'xls', 'ods'];
const SYSTEM_EXTENSIONS = ['doc', 'ppt', 'rtf', 'pages', 'numbers', 'key'];

const KIND_BY_CATEGORY: Partial<Record<FileCategory, ViewerKind>> = {
  log: 'log',
  code: 'text',
  config: 'text',
  text: 'text',
  unknown: 'text',
  image: 'image',
  pdf: 'pdf',
  video: 'video',
  audio: 'audio',
};

export function getViewerKind(name: string, size: number, hasSystemRenderer: boolean): ViewerKind {
  const extension = getExtension(name);
  const isTooLarge = size > MAX_DOCUMENT_BYTE_COUNT;
  if (DELIMITED_EXTENSIONS.includes(extension)) return isTooLarge ? 'text' : 'spreadsheet';
  if (WORKBOOK_EXTENSIONS.includes(extension)) return isTooLarge ? 'too_large' : 'spreadsheet';
  if (extension === 'docx') return isTooLarge ? 'too_large' : 'word';
  if (extension === 'pptx') return isTooLarge ? 'too_large' : 'slides';
  if (SYSTEM_EXTENSIONS.includes(extension) && hasSystemRenderer) return 'system';
  return KIND_BY_CATEGORY[getFileCategory(name)] ?? 'unsupported';
}
