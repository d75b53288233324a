import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Video, {ViewType} from 'react-native-video';
import type {VideoThumbnailProps} from '../../shared/platform';

/** Android's default buffers 50 s of video in the heap. */
const BUFFER_CONFIG = {
  minBufferMs: 100,
  maxBufferMs: 100,
  bufferForPlaybackMs: 100,
  bufferForPlaybackAfterRebufferMs: 100,
};

/** A paused player takes no audio focus on Android, and activates no audio session on iOS. */
export function VideoThumbnail({uri}: VideoThumbnailProps) {
  const source = useMemo(() => ({uri, bufferConfig: BUFFER_CONFIG}), [uri]);
  return (
    <Video
      paused
      muted
      source={source}
      resizeMode="cover"
      // Android would keep the screen on for a paused player too.
      preventsDisplaySleepDuringVideoPlayback={false}
      shutterColor="transparent"
      viewType={ViewType.TEXTURE}
      style={StyleSheet.absoluteFill}
    />
  );
}
