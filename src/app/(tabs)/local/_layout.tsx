export { SectionStack as default } from '@/features/shell';
