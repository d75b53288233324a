import type {StyleProp, ViewStyle} from 'react-native';
import {createThemedStyles, sizes} from '../../theme';
import {AppIcon, type IconName} from '../icon/AppIcon';
import type {TextColor} from '../text/AppText';
import {SpringPressable} from './SpringPressable';

interface AppIconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `filled` is a solid disc, for the main action. */
  variant?: 'plain' | 'filled';
  /** The icon color of the plain variant. */
  color?: TextColor;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function AppIconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'foreground',
  iconSize,
  style,
}: AppIconButtonProps) {
  const styles = useStyles();
  const isFilled = variant === 'filled';
  return (
    <SpringPressable
      aria-label={label}
      haptic="selection"
      onPress={() => onPress()}
      pressedScale={0.92}
      pressedStyle={isFilled || color === 'background' ? styles.dimmed : undefined}
      style={[styles.button, isFilled && styles.filled, style]}
    >
      <AppIcon name={icon} size={iconSize} color={isFilled ? 'background' : color} />
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  filled: {borderRadius: '50%', backgroundColor: colors.foreground},
  dimmed: {opacity: 0.8},
}));
