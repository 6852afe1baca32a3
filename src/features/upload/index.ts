export function useUploadPicker(): (target: { bookmarkId: string; path: string }) => void {
  return () => {};
}
