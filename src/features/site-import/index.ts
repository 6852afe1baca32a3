export function useSiteImport(): { importSites: () => void; exportSites: () => void } {
  return { importSites() {}, exportSites() {} };
}
