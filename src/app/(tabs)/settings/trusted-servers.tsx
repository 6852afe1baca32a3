export { TrustedServersScreen as default } from '@/features/settings';
