import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {strings} from '../../../shared/locale';
import {createThemedStyles, durationsMs, spacing} from '../../../shared/theme';
import {AppIcon, AppText, useHaptics} from '../../../shared/ui';

interface SwipeToDeleteProps {
  /** FlashList reuses a row for other reminders. A new key puts the row back at rest. */
  recyclingKey: string;
  isEnabled: boolean;
  /** Settles when the list shows the outcome. */
  onDelete: () => Promise<void>;
  children: (isSwiping: boolean) => ReactNode;
}

const ACTIVATION_DISTANCE = 10;
const DELETE_DISTANCE = 96;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.05;
const timingConfig = {duration: durationsMs.normal};

/** Every row mounts one, so it is a single pan gesture and draws its action only while swiped. */
export function SwipeToDelete({recyclingKey, isEnabled, onDelete, children}: SwipeToDeleteProps) {
  const triggerHaptic = useHaptics();
  const windowWidth = useWindowDimensions().width;
  const [swipedKey, setSwipedKey] = useState<string | null>(null);
  const isSwiping = swipedKey === recyclingKey;
  // Recycling cancels the return animation, whose callback would have cleared the key.
  if (swipedKey !== null && !isSwiping) setSwipedKey(null);
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateX: offsetX.get()}]}));

  useEffect(() => {
    if (isSwiping) return () => offsetX.set(0);
  }, [isSwiping, offsetX]);

  function deleteRow() {
    triggerHaptic('impact');
    void onDelete().then(() => setSwipedKey(null));
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setSwipedKey, recyclingKey))
    .onUpdate(({translationX}) => offsetX.set(Math.min(0, translationX)))
    .onEnd(({translationX, velocityX}, isReleased) => {
      if (isReleased && translationX + velocityX * FLICK_SECONDS < -DELETE_DISTANCE) {
        offsetX.set(withTiming(-windowWidth, timingConfig));
        scheduleOnRN(deleteRow);
        return;
      }
      offsetX.set(
        withTiming(0, timingConfig, isFinished => {
          if (isFinished) scheduleOnRN(setSwipedKey, null);
        }),
      );
    });

  return (
    <View style={styles.container}>
      {isSwiping && <DeleteAction />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{children(isSwiping)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

function DeleteAction() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, useStyles().action]}>
      <AppIcon name="trash" size={20} color="background" />
      <AppText variant="button" color="background" maxFontSizeMultiplier={1.3}>
        {strings.common.delete}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({container: {overflow: 'hidden'}});

const useStyles = createThemedStyles(({colors}) => ({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.danger,
  },
}));
