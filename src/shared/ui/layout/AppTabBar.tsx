import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, sizes, spacing} from '../../theme';
import {SpringPressable} from '../controls/SpringPressable';
import {AppIcon, type IconName} from '../icon/AppIcon';
import {AppText} from '../text/AppText';

interface AppTabBarProps {
  tabs: {label: string; icon: IconName; isSelected: boolean; onPress: () => void}[];
}

export function AppTabBar({tabs}: AppTabBarProps) {
  const styles = useStyles();
  const {bottom, left, right} = useSafeAreaInsets();
  const padding = {
    paddingBottom: Math.max(bottom, spacing.xs),
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View role="tablist" style={[styles.bar, padding]}>
      {tabs.map(({label, icon, isSelected, onPress}) => {
        const color = isSelected ? 'foreground' : 'textSecondary';
        return (
          <SpringPressable
            key={label}
            // VoiceOver has no trait for the tab role.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={label}
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onPress()}
            pressedScale={0.94}
            pressedStyle={null}
            style={styles.tab}
          >
            {isPressed => (
              <>
                <View
                  style={[styles.icon, isPressed && styles.pressed, isSelected && styles.selected]}
                >
                  <AppIcon name={icon} color={color} />
                </View>
                <AppText
                  variant={isSelected ? 'tag' : 'caption'}
                  color={color}
                  maxFontSizeMultiplier={1.15}
                  numberOfLines={1}
                >
                  {label}
                </AppText>
              </>
            )}
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.background},
  tab: {flex: 1, alignItems: 'center', gap: 5, paddingTop: 6, paddingBottom: spacing.xs},
  icon: {
    width: 52,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  pressed: {backgroundColor: colors.fillSubtle},
  selected: {backgroundColor: colors.fillStrong},
}));
