import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {usePlayback, type PlayerProps} from '../model/usePlayback';
import {PlaybackControls} from './PlaybackControls';

/** The native player mounts on the first play, since mounting it can interrupt other audio. */
export function AudioPlayer(props: PlayerProps) {
  const {file, isPlaying} = props;
  const {MediaPlayer} = useServices().platform;
  const playback = usePlayback(props);
  const [hasPlayed, setHasPlayed] = useState(false);
  if (isPlaying && !hasPlayed) setHasPlayed(true);

  return (
    <>
      {hasPlayed && file.uri !== null && (
        <MediaPlayer {...playback.mediaPlayerProps} uri={file.uri} style={styles.audio} />
      )}
      <PlaybackControls file={file} playback={playback} />
    </>
  );
}

export function VideoPlayer(props: PlayerProps) {
  const {file} = props;
  const {MediaPlayer} = useServices().platform;
  const playback = usePlayback(props);

  return (
    <>
      <View style={styles.video}>
        {file.uri !== null && (
          <MediaPlayer {...playback.mediaPlayerProps} uri={file.uri} style={styles.video} />
        )}
      </View>
      <View style={styles.videoControls}>
        <PlaybackControls file={file} playback={playback} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  audio: {width: 0, height: 0},
  video: {flex: 1},
  videoControls: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
});
