import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from '../../locale';
import {sizes, spacing, useIsTextLarge} from '../../theme';
import {AppIcon, type IconName} from '../icon/AppIcon';
import {AppText} from '../text/AppText';
import {AppIconButton} from './AppIconButton';
import {SpringPressable, type SpringPressableProps} from './SpringPressable';
import {SwitchMark} from './SwitchMark';

interface RowContentProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  isDanger?: boolean;
  /** Beside the texts, or under them when the text is large. */
  tag?: ReactNode;
  trailing?: ReactNode;
}

export interface OptionRowProps
  extends
    RowContentProps,
    Pick<SpringPressableProps, 'role' | 'aria-checked' | 'aria-busy' | 'haptic'> {
  /** Without it, the row is static text. */
  onPress?: () => void;
  hasChevron?: boolean;
  /** Shows a clear button instead of the chevron. */
  onClear?: () => void;
}

/** A settings or form row. Its parent supplies the page gutter. */
export function OptionRow({
  icon,
  title,
  subtitle,
  value,
  isDanger,
  tag,
  trailing,
  onPress,
  hasChevron = false,
  onClear,
  ...pressableProps
}: OptionRowProps) {
  const chevron = hasChevron && !onClear && (
    <View style={styles.chevron}>
      <AppIcon name="chevronRight" size={20} />
    </View>
  );
  const content = (
    <RowContent {...{icon, title, subtitle, value, isDanger, tag}} trailing={trailing ?? chevron} />
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <SpringPressable
          {...pressableProps}
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          pressedScale={0.99}
          style={[styles.row, onClear && styles.rowBeforeClear]}
        >
          {content}
        </SpringPressable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {onClear && (
        <AppIconButton
          icon="close"
          iconSize={20}
          label={strings.common.clear(title)}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

interface SwitchRowProps extends Pick<OptionRowProps, 'icon' | 'title' | 'subtitle'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({isOn, onChange, ...props}: SwitchRowProps) {
  return (
    <OptionRow
      {...props}
      role="switch"
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}
      trailing={<SwitchMark isOn={isOn} />}
    />
  );
}

function RowContent({icon, title, subtitle, value, isDanger, tag, trailing}: RowContentProps) {
  const isStacked = useIsTextLarge();
  const color = isDanger ? 'danger' : 'foreground';
  return (
    <>
      {icon && <AppIcon name={icon} color={color} />}
      <View style={isStacked ? styles.stackedTexts : styles.texts}>
        <View
          style={
            isStacked
              ? styles.stackedLabels
              : [styles.labels, subtitle !== undefined && styles.labelsWithSubtitle]
          }
        >
          <AppText variant="rowTitle" color={color}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="metadata" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="secondary" color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
        {isStacked && tag}
      </View>
      {!isStacked && tag}
      {trailing}
    </>
  );
}

const styles = StyleSheet.create({
  // The pressed fill extends into the gutter, while the content stays aligned with it.
  container: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md},
  row: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: sizes.radius,
  },
  rowBeforeClear: {paddingEnd: 0},
  clear: {marginStart: -spacing.sm, marginEnd: -2},
  chevron: {marginStart: -spacing.sm},
  // A value that does not fit beside the title wraps under it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  stackedTexts: {flex: 1, alignItems: 'flex-start'},
  stackedLabels: {alignSelf: 'stretch'},
  labels: {flexGrow: 1, flexShrink: 1, gap: 1},
  // A long subtitle wraps by itself, and leaves the value beside it.
  labelsWithSubtitle: {flexBasis: '50%'},
  value: {maxWidth: '100%'},
});
