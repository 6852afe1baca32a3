import { createNativePlatform } from '@/platform/native/create-native-platform';
import { registerApp } from '@/register-app';

registerApp(createNativePlatform());
