import { CameraScreen } from '@/features/upload';

export default function CameraRoute() {
  return <CameraScreen />;
}
