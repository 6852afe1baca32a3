export { ImageEditorScreen } from './image-editor-screen';
