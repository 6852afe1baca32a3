import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';

import { Card, SwitchRow, Tile } from '@/ui';

import type { ShareStatus } from './share-controller';
import { ShareAddresses } from './share-addresses';
import { ShareIntroduction, StopNotice } from './stopped-content';
import { useShareController } from './wifi-share-provider';

const SWITCH_TEXTS = {
  stopped: { title: 'Share Local Files', subtitle: 'Over this network' },
  starting: { title: 'Share Local Files', subtitle: 'Starting…' },
  running: { title: 'Sharing Local Files', subtitle: 'Stops when you leave the app' },
};

export function StatusCard({ status }: { status: ShareStatus }) {
  const controller = useShareController();
  const isRunning = status.phase === 'running';
  return (
    <Card>
      <View>
        <SwitchRow
          {...SWITCH_TEXTS[status.phase]}
          leading={<Tile icon={Wifi} color={isRunning ? 'success' : 'textSecondary'} />}
          isOn={status.phase !== 'stopped'}
          onChange={(isOn) => void (isOn ? controller.startSharing() : controller.stopSharing())}
        />
        {status.phase === 'stopped' && status.reason && <StopNotice reason={status.reason} />}
        {isRunning ? <ShareAddresses {...status} /> : <ShareIntroduction />}
      </View>
    </Card>
  );
}
