import Constants from 'expo-constants';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { CloudSyncSection } from '@/features/cloud-sync';
import { MasterPasswordSection } from '@/features/master-password';
import { SidebarButton } from '@/features/navigation';
import { useSiteImport } from '@/features/site-import';
import { useRows, useSetting } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { defaultPassiveSetting } from '@/store/schema/settings';
import { trustedIdentitiesTable } from '@/store/schema/trusted-identities';
import {
  Card,
  Header,
  ICON_ROW_INSET,
  LargeTitle,
  Row,
  Screen,
  ScrollContent,
  Section,
  SegmentedControl,
} from '@/ui';

import { CacheSection } from './cache-section';
import { FontSizeSection } from './font-size-section';

const TRANSFER_MODE_OPTIONS = [
  { value: true, label: 'Passive' },
  { value: false, label: 'Active' },
];

function SitesSection() {
  const { importSites, exportSites } = useSiteImport();
  const hasSites = useRows(bookmarksTable).length > 0;
  const identityCount = useRows(trustedIdentitiesTable).length;
  return (
    <Section title="Sites">
      <Card separatorInset={ICON_ROW_INSET}>
        <Row
          icon={ShieldCheck}
          title="Trusted servers"
          value={`${identityCount}`}
          hasChevron
          onPress={() => router.push('/settings/trusted-servers')}
        />
        <Row icon={Download} title="Import from another app" onPress={importSites} />
        <Row icon={Share} title="Export sites" isDisabled={!hasSites} onPress={exportSites} />
      </Card>
    </Section>
  );
}

function TransferModeSection() {
  const [isPassive, setIsPassive] = useSetting(defaultPassiveSetting);
  return (
    <Section
      title="Default transfer mode"
      footer="For new FTP and FTPS sites. Passive works on most networks."
    >
      <SegmentedControl
        label="Default transfer mode"
        options={TRANSFER_MODE_OPTIONS}
        value={isPassive}
        onChange={setIsPassive}
      />
    </Section>
  );
}

export function SettingsScreen() {
  return (
    <Screen>
      <Header left={<SidebarButton />} />
      <ScrollContent>
        <LargeTitle>Settings</LargeTitle>
        <MasterPasswordSection />
        <SitesSection />
        <TransferModeSection />
        <FontSizeSection />
        <CloudSyncSection />
        <CacheSection />
        <Section title="About">
          <Card separatorInset={ICON_ROW_INSET}>
            <Row icon={Info} title="Version" value={Constants.expoConfig?.version} />
            <Row
              icon={Scale}
              title="Open-source licenses"
              hasChevron
              onPress={() => router.push('/settings/licenses')}
            />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
