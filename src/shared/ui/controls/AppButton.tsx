import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, sizes, spacing, useIsTextLarge} from '../../theme';
import type {IconName} from '../icon/AppIcon';
import {InlineIcon} from '../icon/InlineIcon';
import {HardShadowBox} from '../layout/HardShadowBox';
import {AppText, type TextColor} from '../text/AppText';
import {BusyIndicator} from './BusyIndicator';
import {SpringPressable} from './SpringPressable';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'link';

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Fits a page header: a primary button is 40 high. The touch target stays 48. */
  isCompact?: boolean;
  /** Shows an indicator and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'background',
  outline: 'foreground',
  danger: 'danger',
  link: 'foreground',
};

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: AppButtonProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const color = LABEL_COLORS[variant];
  const content = (
    <>
      {isBusy && <BusyIndicator color={color} />}
      {icon && !isBusy && !isTextLarge && <InlineIcon name={icon} size={20} color={color} />}
      <AppText
        variant={variant === 'link' ? 'rowTitle' : 'button'}
        color={color}
        maxFontSizeMultiplier={isCompact ? 1.5 : undefined}
        style={variant === 'link' ? styles.linkLabel : styles.label}
      >
        {label}
      </AppText>
    </>
  );

  function renderSurface(isPressed: boolean) {
    if (variant === 'outline' || variant === 'danger') {
      return (
        <HardShadowBox
          isDanger={variant === 'danger'}
          isPressed={isPressed}
          contentStyle={[styles.surface, styles.outline]}
        >
          {content}
        </HardShadowBox>
      );
    }
    const surfaceStyle =
      variant === 'link'
        ? [styles.link, isCompact && styles.compactLink]
        : [styles.surface, styles.primary, isCompact && styles.compact];
    return <View style={[surfaceStyle, isPressed && styles.pressed]}>{content}</View>;
  }

  return (
    <SpringPressable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      haptic="selection"
      onPress={() => onPress()}
      pressedStyle={null}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      {renderSurface}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center'},
  surface: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 18,
    paddingVertical: spacing.sm,
  },
  primary: {borderRadius: sizes.radius, backgroundColor: colors.foreground},
  outline: {paddingHorizontal: spacing.lg},
  compact: {minHeight: 40},
  link: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md},
  compactLink: {paddingVertical: spacing.sm},
  label: {flexShrink: 1, textAlign: 'center'},
  linkLabel: {flexShrink: 1, textDecorationLine: 'underline'},
  pressed: {opacity: 0.8},
  disabled: {opacity: 0.4},
}));
