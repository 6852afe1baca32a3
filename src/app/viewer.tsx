export { ViewerRoute as default } from '@/features/shell';
