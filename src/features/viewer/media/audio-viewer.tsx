import { getBaseName, splitExtension } from '@engine';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { usePlatform } from '@/platform';
import type { MediaPlayerHandle } from '@/platform/viewers';
import { createStyles, FileTile, Icon, Slider, Text, Touchable, useTheme } from '@/ui';

import type { ContentProps } from '../content-props';
import { formatDuration } from './format-duration';
import { usePlayback } from './use-playback';

const SKIP_SECONDS = 15;

function SkipButton({ isForward, onPress }: { isForward: boolean; onPress: () => void }) {
  const styles = useStyles();
  const label = `${isForward ? 'Forward' : 'Back'} ${SKIP_SECONDS} seconds`;
  return (
    <Touchable label={label} onPress={onPress} style={styles.skip}>
      <Icon icon={isForward ? RotateCw : RotateCcw} size={38} strokeWidth={1.3} />
      <Text variant="badge" maxFontSizeMultiplier={1} style={styles.skipLabel}>
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}

export default function AudioViewer({ file, localPath, onFailure }: ContentProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fileSystem, viewers } = usePlatform();
  const playerRef = useRef<MediaPlayerHandle>(null);
  const [isPlaying, setIsPlaying] = usePlayback();
  const [duration, setDuration] = useState(0);
  const [position, setPosition] = useState(0);
  const name = getBaseName(file.path);
  const PlayGlyph = isPlaying ? Pause : Play;

  function seekTo(seconds: number) {
    const newPosition = Math.min(Math.max(seconds, 0), duration);
    setPosition(newPosition);
    playerRef.current?.seekTo(newPosition);
  }

  function rewindPlayer() {
    setIsPlaying(false);
    seekTo(0);
  }

  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View style={styles.player}>
        <viewers.MediaPlayer
          ref={playerRef}
          uri={fileSystem.getFileUri(localPath)}
          isPaused={!isPlaying}
          onLoad={(seconds) => setDuration(Number.isFinite(seconds) ? seconds : 0)}
          onProgress={setPosition}
          onEnd={rewindPlayer}
          onInterruption={() => setIsPlaying(false)}
          onError={() => onFailure('damaged')}
        />
      </View>
      <FileTile name={name} size={176} />
      <Text variant="heading" isCentered numberOfLines={2}>
        {splitExtension(name).stem}
      </Text>
      <View style={styles.timeline}>
        <Slider
          label="Position"
          value={Math.min(position, duration)}
          min={0}
          max={duration || 1}
          step={(duration || 1) / 100}
          onChange={seekTo}
        />
        <View style={styles.times}>
          <Text variant="metadata" color="textSecondary">
            {formatDuration(position)}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {formatDuration(duration)}
          </Text>
        </View>
      </View>
      <View style={styles.controls}>
        <SkipButton isForward={false} onPress={() => seekTo(position - SKIP_SECONDS)} />
        <Touchable
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={() => setIsPlaying(!isPlaying)}
          style={styles.play}
        >
          <PlayGlyph aria-hidden size={28} color={colors.onAccent} fill={colors.onAccent} />
        </Touchable>
        <SkipButton isForward onPress={() => seekTo(position + SKIP_SECONDS)} />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 28, gap: 22 },
  player: { position: 'absolute', width: 0, height: 0 },
  timeline: { width: '100%', maxWidth: 420 },
  times: { marginTop: -6, flexDirection: 'row', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 28 },
  skip: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
  skipLabel: { position: 'absolute' },
  play: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
