import { useErrorToast } from '@/features/connections';
import { useLocalLibrary } from '@/features/local-library';
import { useVault } from '@/features/master-password';
import { usePlatform } from '@/platform';
import { useAppStore } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { useDialogs } from '@/ui';

/** The parsers load on first use. */
export function useSiteImport(): { importSites: () => void; exportSites: () => void } {
  const showError = useErrorToast();
  const context = {
    platform: usePlatform(),
    store: useAppStore(),
    vault: useVault(),
    library: useLocalLibrary(),
    dialogs: useDialogs(),
  };

  async function runImport() {
    const { importSites } = await import('./import-sites');
    await importSites(context);
  }

  async function runExport() {
    const { fileSystem, fileExchange } = context.platform;
    const { formatFileZillaSites } = await import('./formats/filezilla-export');
    const path = await fileSystem.createTemporaryPath('FileZilla.xml');
    await fileSystem.writeFile(path, formatFileZillaSites(context.store.getRows(bookmarksTable)));
    await fileExchange.shareFile(path);
  }

  return {
    importSites: () => void runImport().catch(showError),
    exportSites: () => void runExport().catch(showError),
  };
}
