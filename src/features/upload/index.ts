export { CameraScreen } from './camera/camera-screen';
export { useCameraCapture } from './camera/use-camera-capture';
export { useUploadPicker } from './use-upload-picker';
