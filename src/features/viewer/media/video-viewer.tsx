import { StyleSheet, View } from 'react-native';

import { usePlatform } from '@/platform';

import type { ContentProps } from '../content-props';
import { usePlayback } from './use-playback';

export default function VideoViewer({ localPath, onFailure }: ContentProps) {
  const { fileSystem, viewers } = usePlatform();
  const [isPlaying] = usePlayback();
  return (
    <View style={styles.stage}>
      <viewers.MediaPlayer
        hasControls
        uri={fileSystem.getFileUri(localPath)}
        isPaused={!isPlaying}
        onError={() => onFailure('damaged')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, backgroundColor: '#000000' } });
