import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from './AppText';

interface SectionHeadingProps {
  title: string;
  /** Shown at the trailing edge: a number, or a text such as "3 of 10". */
  count?: number | string;
  isDanger?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({title, count, isDanger = false, style}: SectionHeadingProps) {
  const color = isDanger ? 'danger' : 'textSecondary';
  return (
    <View accessible role="heading" style={[styles.heading, style]}>
      <AppText variant="sectionLabel" color={color} style={styles.title}>
        {title}
      </AppText>
      {count !== undefined && (
        <AppText variant="sectionLabel" color={color}>
          {count}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A count that does not fit beside the title wraps under it.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.gutter,
    paddingBottom: 6,
  },
  title: {flexShrink: 1},
});
