export { SiteEditorScreen } from './editor/site-editor-screen';
export { SidebarSites } from './list/sidebar-sites';
export { SitesScreen } from './list/sites-screen';
