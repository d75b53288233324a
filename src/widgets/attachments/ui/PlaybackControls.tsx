import {useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp} from 'react-native-reanimated';
import {strings} from '../../../shared/locale';
import {createThemedStyles, sizes, spacing} from '../../../shared/theme';
import {AppIconButton, AppText} from '../../../shared/ui';
import {formatPlaybackTime} from '../lib/formatPlaybackTime';
import type {AttachmentFile} from '../model/useAttachmentFiles';
import type {Playback} from '../model/usePlayback';

interface PlaybackControlsProps {
  file: AttachmentFile;
  playback: Playback;
}

const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_STEP_SECONDS = 5;
const SEEK_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A play button, and the file's name, position and time. */
export function PlaybackControls({file, playback}: PlaybackControlsProps) {
  const action = playback.isPlaying ? 'pause' : 'play';
  return (
    <View style={useStyles().controls}>
      <AppIconButton
        variant="filled"
        icon={action}
        label={strings.attachments.player[action](file.fileName)}
        onPress={playback.togglePlaying}
      />
      <SeekBar file={file} playback={playback} />
    </View>
  );
}

/** The name and the time are part of the slider, which makes it a full touch target. */
function SeekBar({file, playback}: PlaybackControlsProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [dragSeconds, setDragSeconds] = useState<number | null>(null);
  const canSeek = playback.durationSeconds !== null;
  const durationSeconds = playback.durationSeconds ?? 0;
  const positionSeconds = dragSeconds ?? playback.positionSeconds;
  const getSecondsAt = (x: number) => clamp(x / width, 0, 1) * durationSeconds;

  const tap = Gesture.Tap()
    .enabled(canSeek)
    .runOnJS(true)
    .onStart(({x}) => playback.seek(getSecondsAt(x)));
  const drag = Gesture.Pan()
    .enabled(canSeek)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({x}) => setDragSeconds(getSecondsAt(x)))
    .onEnd(({x}) => playback.seek(getSecondsAt(x)))
    .onFinalize(() => setDragSeconds(null));

  function seekByStep(direction: number) {
    const seconds = positionSeconds + direction * ACCESSIBILITY_STEP_SECONDS;
    if (canSeek) playback.seek(clamp(seconds, 0, durationSeconds));
  }

  const position = formatPlaybackTime(positionSeconds);
  const duration = formatPlaybackTime(durationSeconds);
  const labelWithoutDuration =
    positionSeconds > 0 ? position : strings.attachments.fileSize(file.sizeBytes);
  const percent = canSeek ? clamp(positionSeconds / durationSeconds, 0, 1) * 100 : 0;

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // On iOS, `role="slider"` sets no trait, so VoiceOver cannot adjust the value.
        accessibilityRole="adjustable"
        aria-label={strings.attachments.player.position(file.fileName)}
        aria-disabled={!canSeek}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSeconds)}
        aria-valuenow={Math.floor(positionSeconds)}
        aria-valuetext={
          canSeek
            ? strings.attachments.player.spokenPosition(position, duration)
            : labelWithoutDuration
        }
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          seekByStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <AppText variant="chip" numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.elapsed, {width: `${percent}%`}]} />
        </View>
        <AppText variant="metadata" color="textSecondary">
          {canSeek ? `${position} / ${duration}` : labelWithoutDuration}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  slider: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs},
  track: {height: 6, backgroundColor: colors.fillStrong},
  elapsed: {height: '100%', backgroundColor: colors.foreground},
}));
