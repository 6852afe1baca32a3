export type ImageEditing = object;
