import {createContext, useContext} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {durationsMs} from '../../../shared/theme';

const slideTransition = LinearTransition.duration(durationsMs.normal);

/** True while a row is being removed. At other times a recycled cell must move at once. */
export const IsRemovingRowContext = createContext(false);

/** A list cell that slides into the gap of a removed row. Reduced motion turns the slide off. */
export function SlidingCell(props: ViewProps) {
  const isRemovingRow = useContext(IsRemovingRowContext);
  return <Animated.View {...props} layout={isRemovingRow ? slideTransition : undefined} />;
}
