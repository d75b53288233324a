import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** The picker opens when it mounts. The caller unmounts it from either callback. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

export interface MediaPlayerHandle {
  seek(positionSeconds: number): void;
}

/** Plays one audio or video file, and draws no controls. */
export interface MediaPlayerProps {
  ref?: Ref<MediaPlayerHandle>;
  uri: string;
  isPaused: boolean;
  style?: StyleProp<ViewStyle>;
  onLoad: (durationSeconds: number) => void;
  onProgress: (positionSeconds: number) => void;
  onEnd: () => void;
  onError: () => void;
}

/** Fills its parent with the first frame of a video, and stays transparent if it has none. */
export interface VideoThumbnailProps {
  uri: string;
}
