import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/theme';
import {AppIcon, AppText, type IconName} from '../../../shared/ui';

interface FileHeadingProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function FileHeading({icon, title, detail}: FileHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppIcon name={icon} size={48} />
      <View style={styles.texts}>
        <AppText role="heading" variant="button" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm},
  texts: {flex: 1, gap: 2},
});
