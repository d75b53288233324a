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
  heading: {flexDirection: 'row', gap: spacing.md, paddingTop: spacing.gutter, paddingBottom: 6},
  title: {flex: 1},
});
