import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { Banner, createStyles, Text, Tile } from '@/ui';

import type { StopReason } from './share-controller';

const STOP_MESSAGES: Record<StopReason, string> = {
  background: 'Sharing stopped when you left the app.',
  locked: 'Sharing stopped when the app was locked.',
  network_change: 'Sharing stopped because the network changed.',
  no_address: "This Wi-Fi network hasn't given the device an address. Rejoin it and try again.",
  ports_busy: 'Other apps are using the ports for sharing. Close them and try again.',
  start_failed: "Sharing couldn't start. Check the Wi-Fi connection and try again.",
};
const DOT_OPACITIES = [0.25, 0.5, 1, 0.5, 0.25];

export function StopNotice({ reason }: { reason: StopReason }) {
  const isFailure = !['background', 'locked', 'network_change'].includes(reason);
  return (
    <Banner
      icon={isFailure ? CircleAlert : CirclePause}
      color={isFailure ? 'danger' : 'warning'}
      message={STOP_MESSAGES[reason]}
    />
  );
}

export function ShareIntroduction() {
  const styles = useStyles();
  return (
    <View style={styles.introduction}>
      <View style={styles.picture}>
        <Tile icon={Smartphone} color="accent" size={64} />
        {DOT_OPACITIES.map((opacity, index) => (
          <View key={index} style={[styles.dot, { opacity }]} />
        ))}
        <Tile icon={Laptop} color="accent" size={64} />
      </View>
      <Text variant="heading" isCentered>
        Your files on any screen
      </Text>
      <Text color="textSecondary" isCentered style={styles.explanation}>
        Turn on sharing to get an address that opens in any web browser or FTP client.
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  introduction: { alignItems: 'center', gap: 6, padding: 24, paddingBottom: 28 },
  picture: { flexDirection: 'row', alignItems: 'center', gap: 9, marginBottom: 14 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
  explanation: { maxWidth: 320 },
}));
