import {useRef, useState} from 'react';
import type {MediaPlayerHandle, MediaPlayerProps} from '../../../shared/platform';
import type {AttachmentFile} from './useAttachmentFiles';

export interface PlayerProps {
  file: AttachmentFile;
  isPlaying: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
  onError: () => void;
}

export interface Playback {
  isPlaying: boolean;
  positionSeconds: number;
  /** Null until the file has loaded, and for a file that does not state its length. */
  durationSeconds: number | null;
  togglePlaying: () => void;
  seek: (positionSeconds: number) => void;
  mediaPlayerProps: Omit<MediaPlayerProps, 'uri'>;
}

export function usePlayback({isPlaying, onPlayingChange, onError}: PlayerProps): Playback {
  const playerRef = useRef<MediaPlayerHandle>(null);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [durationSeconds, setDurationSeconds] = useState<number | null>(null);
  const [hasEnded, setHasEnded] = useState(false);

  function seek(seconds: number) {
    playerRef.current?.seek(seconds);
    setPositionSeconds(seconds);
    setHasEnded(false);
  }

  return {
    isPlaying,
    positionSeconds: hasEnded ? (durationSeconds ?? positionSeconds) : positionSeconds,
    durationSeconds,
    seek,
    togglePlaying() {
      if (hasEnded) seek(0);
      onPlayingChange(!isPlaying);
    },
    mediaPlayerProps: {
      ref: playerRef,
      isPaused: !isPlaying,
      onLoad: seconds => setDurationSeconds(seconds > 0 && seconds < Infinity ? seconds : null),
      onProgress: setPositionSeconds,
      onEnd() {
        setHasEnded(true);
        if (isPlaying) onPlayingChange(false);
      },
      onError,
    },
  };
}
