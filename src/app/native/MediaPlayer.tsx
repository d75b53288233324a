import {useImperativeHandle, useMemo, useRef} from 'react';
import Video, {ViewType, type VideoRef} from 'react-native-video';
import type {MediaPlayerProps} from '../../shared/platform';

export function MediaPlayer({
  ref,
  uri,
  isPaused,
  style,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: MediaPlayerProps) {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);

  useImperativeHandle(ref, () => ({
    seek: positionSeconds => videoRef.current?.seek(positionSeconds),
  }));

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      style={style}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // Android would keep the screen on for a paused player too.
      preventsDisplaySleepDuringVideoPlayback={!isPaused}
      // Android's default SurfaceView ignores clipping and screen transitions.
      viewType={ViewType.TEXTURE}
      onLoad={({duration}) => onLoad(duration)}
      onProgress={({currentTime}) => onProgress(currentTime)}
      onEnd={() => onEnd()}
      onError={() => onError()}
    />
  );
}
