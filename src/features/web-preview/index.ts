export { getPublicUrl } from './public-url';
export { WebPreview, WebPreviewScreen } from './web-preview';
