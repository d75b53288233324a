import {useImperativeHandle, useState} from 'react';
import {View} from 'react-native';
import type {DatePickerProps, MediaPlayerProps} from '../../src/shared/platform';

/** Drive it with `fireEvent(screen.getByTestId('date-picker'), 'confirm', '2027-01-12')`. */
export function FakeDatePicker({mode, value}: DatePickerProps) {
  return <View testID={`${mode}-picker`} accessibilityValue={{text: value}} />;
}

/**
 * Drive it with `fireEvent(player, 'load' | 'progress' | 'end' | 'error', seconds)`. Its
 * accessibility value has the playback state as `text`, and the last seek position as `now`.
 */
export function FakeMediaPlayer({ref, isPaused}: MediaPlayerProps) {
  const [seekPositionSeconds, setSeekPositionSeconds] = useState(0);
  useImperativeHandle(ref, () => ({seek: setSeekPositionSeconds}), []);
  return (
    <View
      testID="media-player"
      accessibilityValue={{text: isPaused ? 'paused' : 'playing', now: seekPositionSeconds}}
    />
  );
}

export function FakeVideoThumbnail() {
  return <View testID="video-thumbnail" />;
}
