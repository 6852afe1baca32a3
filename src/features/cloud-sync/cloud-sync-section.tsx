import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStore } from 'zustand';

import { useSetting } from '@/store';
import { icloudSetting } from '@/store/schema/settings';
import { Card, ICON_ROW_INSET, Row, Section, SwitchRow } from '@/ui';

import type { CloudSync, SyncStatus } from './cloud-sync';
import { useCloudSync } from './cloud-sync-provider';

const STATUS_TEXTS: Record<SyncStatus, string> = {
  off: 'Keeps Local Files the same on your devices. Turning it off deletes nothing.',
  signed_out: 'Sign in to iCloud and turn on iCloud Drive in the Settings app first.',
  account_changed: 'Turned off because the iCloud account changed. Your files are still here.',
  unreachable: "iCloud can't be reached. Files stay on this device until the next try.",
  syncing: 'Syncing…',
  incomplete: "Some files couldn't sync. They stay on this device until the next try.",
  up_to_date: 'Local Files is up to date.',
};

function CloudSyncCard({ sync }: { sync: CloudSync }) {
  const [isEnabled] = useSetting(icloudSetting);
  const { status } = useStore(sync.state);
  const isSignedOut = status === 'signed_out';
  const isOn = isEnabled && !isSignedOut;
  return (
    <Section title="iCloud" footer={STATUS_TEXTS[status]}>
      <Card separatorInset={ICON_ROW_INSET}>
        <SwitchRow
          icon={Cloud}
          title="Sync Local Files"
          isOn={isOn}
          isDisabled={isSignedOut}
          onChange={(shouldEnable) => void sync.setEnabled(shouldEnable)}
        />
        {isOn && <Row icon={RefreshCw} title="Sync now" onPress={() => void sync.syncFiles()} />}
      </Card>
    </Section>
  );
}

/** Renders nothing on a platform without iCloud. */
export function CloudSyncSection() {
  const sync = useCloudSync();
  return sync && <CloudSyncCard sync={sync} />;
}
