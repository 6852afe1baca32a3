export function useUploadPicker(): (target: { bookmarkId: string; path: string }) => void {
  return () => {};
}

/** Returns undefined on a device without a camera. */
export function useCameraCapture():
  (() => Promise<{ name: string; path: string } | undefined>) | undefined {
  return undefined;
}
