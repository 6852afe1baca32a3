import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SidebarButton } from '@/features/navigation';
import { usePlatform } from '@/platform';
import {
  Header,
  LargeTitle,
  MAX_CONTENT_WIDTH,
  Screen,
  SCREEN_MARGIN,
  ScrollContent,
  StateView,
} from '@/ui';

import { AccessSection } from './access-section';
import { ClientsSection } from './clients-section';
import { StatusCard } from './status-card';
import { useShareController } from './wifi-share-provider';

const TITLE = 'Wi-Fi Share';

function SharingSections() {
  const { status, clients } = useStore(useShareController().state);
  return (
    <ScrollContent>
      <View style={styles.titleAndStatus}>
        <LargeTitle>{TITLE}</LargeTitle>
        <StatusCard status={status} />
      </View>
      <AccessSection />
      {status.phase === 'running' && <ClientsSection clients={clients} />}
    </ScrollContent>
  );
}

function NoWifiState() {
  return (
    <>
      <View style={styles.title}>
        <LargeTitle>{TITLE}</LargeTitle>
      </View>
      <StateView
        icon={WifiOff}
        color="warning"
        title="Not on Wi-Fi"
        message="Join the same Wi-Fi network as the computer or phone that you want to share Local Files with."
      />
    </>
  );
}

export function WifiShareScreen() {
  const isWifi = useStore(usePlatform().connectivity, (connectivity) => connectivity.isWifi);
  return (
    <Screen>
      <Header left={<SidebarButton />} />
      {isWifi ? <SharingSections /> : <NoWifiState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleAndStatus: { gap: 12 },
  title: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
  },
});
