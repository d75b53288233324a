import {Platform, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, sizes, spacing} from '../../theme';
import {SpringPressable} from '../controls/SpringPressable';
import {AppIcon, type IconName} from '../icon/AppIcon';
import {AppText} from '../text/AppText';

interface AppTabBarProps {
  tabs: {label: string; icon: IconName; isSelected: boolean; onPress: () => void}[];
}

/** The width that the longest label needs at the default text size. */
const MIN_TAB_WIDTH = 70;

export function AppTabBar({tabs}: AppTabBarProps) {
  const styles = useStyles();
  const {bottom, left, right} = useSafeAreaInsets();
  const maxLabelScale = useWindowDimensions().width / tabs.length / MIN_TAB_WIDTH;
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
            // At the largest text sizes, iOS shows the label enlarged during a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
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
                  maxFontSizeMultiplier={maxLabelScale}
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
