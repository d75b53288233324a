import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import type {MediaPlayerProps} from '../../../src/shared/platform';

const VIDEO_STYLE = {position: 'absolute', width: '100%', height: '100%'} as const;

export function BrowserMediaPlayer(props: MediaPlayerProps) {
  const {ref, uri, isPaused, style, onLoad, onProgress, onEnd, onError} = props;
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seek(positionSeconds) {
      videoRef.current!.currentTime = positionSeconds;
    },
  }));

  useEffect(() => {
    const video = videoRef.current!;
    if (isPaused) video.pause();
    // play() rejects when a pause interrupts it, and when the element fires its own error event.
    else video.play().catch(() => undefined);
  }, [isPaused, uri]);

  return (
    <View style={style} aria-hidden>
      <video
        ref={videoRef}
        data-testid="media-player"
        src={uri}
        style={VIDEO_STYLE}
        playsInline
        onLoadedData={event => onLoad(event.currentTarget.duration)}
        onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
        onEnded={onEnd}
        onError={onError}
      />
    </View>
  );
}
