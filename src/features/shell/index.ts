export { App } from './app';
export { EditorRoute, ViewerRoute } from './document-routes';
export { RootLayout, SectionStack } from './root-layout';
export { TabsLayout } from './tabs-layout';
