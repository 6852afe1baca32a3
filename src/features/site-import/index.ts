export { useSiteImport } from './use-site-import';
