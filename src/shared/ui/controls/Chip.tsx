import {View, type StyleProp, type ViewStyle} from 'react-native';
import {strings} from '../../locale';
import {createThemedStyles, sizes, spacing, useIsTextLarge} from '../../theme';
import type {IconName} from '../icon/AppIcon';
import {InlineIcon} from '../icon/InlineIcon';
import {AppText} from '../text/AppText';
import {SpringPressable} from './SpringPressable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` inside a ChipGroup, `checkbox` for a multiple choice. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Draws a 44 square, for a single letter. */
  isSquare?: boolean;
  /** Replaces `label` as the accessible name. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  isSquare = false,
  'aria-label': accessibleName = label,
  style,
}: ChipProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const color = isSelected ? 'background' : 'foreground';
  return (
    <SpringPressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      haptic="selection"
      onPress={() => onPress()}
      pressedScale={0.95}
      pressedStyle={styles.pressed}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSquare && styles.square, isSelected && styles.selected]}>
        {icon && !isTextLarge && <InlineIcon name={icon} size={16} color={color} />}
        <AppText variant="chip" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <InlineIcon name={trailingIcon} size={16} color={color} />}
      </View>
    </SpringPressable>
  );
}

interface DismissibleChipProps {
  label: string;
  icon?: IconName;
  onDismiss: () => void;
}

/** The whole chip is the dismiss button. */
export function DismissibleChip({label, icon, onDismiss}: DismissibleChipProps) {
  return (
    <Chip
      label={label}
      aria-label={strings.common.remove(label)}
      icon={icon}
      trailingIcon="close"
      onPress={onDismiss}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: sizes.radius,
    backgroundColor: colors.fillStrong,
  },
  square: {minHeight: 44, marginHorizontal: 2, marginVertical: -2, paddingHorizontal: 0},
  selected: {backgroundColor: colors.foreground},
  pressed: {opacity: 0.8},
  label: {flexShrink: 1},
}));
