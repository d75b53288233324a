import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing, useIsTextLarge} from '../../theme';
import {AppButton, type AppButtonProps} from '../controls/AppButton';
import {AppIcon, type IconName} from '../icon/AppIcon';
import {AppText} from '../text/AppText';
import {HardShadowBox} from './HardShadowBox';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  actions?: Pick<AppButtonProps, 'label' | 'onPress' | 'isBusy'>[];
  isDanger?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({icon, title, message, actions = [], isDanger = false, style}: BannerProps) {
  const isTextLarge = useIsTextLarge();
  const color = isDanger ? 'danger' : 'foreground';
  return (
    <HardShadowBox isDanger={isDanger} style={style} contentStyle={styles.content}>
      {!isTextLarge && <AppIcon name={icon} size={28} color={color} />}
      <View style={styles.texts}>
        <AppText variant="button" color={color}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <AppButton key={action.label} {...action} variant="link" style={styles.action} />
            ))}
          </View>
        )}
      </View>
    </HardShadowBox>
  );
}

const styles = StyleSheet.create({
  content: {flexDirection: 'row', gap: 14, padding: 14},
  texts: {flex: 1, gap: 2},
  // The links' touch targets overlap the padding around them.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  action: {maxWidth: '100%'},
});
