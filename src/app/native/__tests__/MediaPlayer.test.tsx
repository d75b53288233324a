import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {MediaPlayer} from '../MediaPlayer';
import {VideoThumbnail} from '../VideoThumbnail';

const mockSeek = jest.fn();

jest.mock('react-native-video', () => {
  const {useImperativeHandle} = jest.requireActual('react');
  const {View} = jest.requireActual('react-native');
  function Video({ref, ...props}) {
    useImperativeHandle(ref, () => ({seek: mockSeek}));
    return <View testID="video" {...props} />;
  }
  return {__esModule: true, default: Video, ViewType: {TEXTURE: 0}};
});

function renderPlayer() {
  const props = {
    ref: createRef(),
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  render(<MediaPlayer uri="file:///a.m4a" isPaused {...props} />);
  return {props, video: screen.getByTestId('video')};
}

it('loads the file in the paused state', () => {
  expect(renderPlayer().video.props).toMatchObject({source: {uri: 'file:///a.m4a'}, paused: true});
});

it("is audible while the iPhone's silent switch is on", () => {
  expect(renderPlayer().video.props.ignoreSilentSwitch).toBe('ignore');
});

it('lets the screen turn off while it is paused', () => {
  expect(renderPlayer().video.props.preventsDisplaySleepDuringVideoPlayback).toBe(false);
});

it('lets the screen turn off while a thumbnail shows', () => {
  render(<VideoThumbnail uri="file:///a.mp4" />);

  expect(screen.getByTestId('video').props.preventsDisplaySleepDuringVideoPlayback).toBe(false);
});

it.each([
  ['onLoad', {duration: 12.5, currentTime: 0}, [12.5]],
  ['onProgress', {currentTime: 3.25, seekableDuration: 12.5}, [3.25]],
  ['onEnd', undefined, []],
  ['onError', {error: {errorCode: '23003'}}, []],
])('forwards %s', (eventName, payload, expectedArguments) => {
  const {props, video} = renderPlayer();

  fireEvent(video, eventName, payload);

  expect(props[eventName].mock.calls).toEqual([expectedArguments]);
});

it('seeks in seconds', () => {
  renderPlayer().props.ref.current.seek(7);

  expect(mockSeek).toHaveBeenCalledWith(7);
});
