import type { Size } from '@/platform/image-editing';

import type { ImageEdit } from './image-edit';

export interface PanelProps {
  edit: ImageEdit;
  sourceSize: Size;
  onChange: (edit: ImageEdit) => void;
}
