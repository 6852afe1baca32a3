export { WifiShareScreen as default } from '@/features/wifi-share';
