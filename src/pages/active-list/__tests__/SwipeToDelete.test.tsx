import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {SwipeToDelete} from '../ui/SwipeToDelete';

beforeEach(() => jest.useFakeTimers());

function Row({recyclingKey}) {
  return (
    <GestureHandlerRootView>
      <SwipeToDelete recyclingKey={recyclingKey} isEnabled onDelete={async () => {}}>
        {isSwiping => <Text>{isSwiping ? 'swiping' : 'idle'}</Text>}
      </SwipeToDelete>
    </GestureHandlerRootView>
  );
}

it('is idle when it shows a reminder again after being recycled during a swipe', async () => {
  render(<Row recyclingKey="a" />);
  const {gesture} = screen.UNSAFE_getByType(GestureDetector).props;
  fireGestureHandler(gesture, [{translationX: -20}, {translationX: -20}]);
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.getByText('swiping')).toBeOnTheScreen();

  screen.rerender(<Row recyclingKey="b" />);
  screen.rerender(<Row recyclingKey="a" />);

  expect(screen.getByText('idle')).toBeOnTheScreen();
});
