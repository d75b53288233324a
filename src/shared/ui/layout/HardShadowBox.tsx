import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, sizes} from '../../theme';

interface HardShadowBoxProps {
  children: ReactNode;
  isDanger?: boolean;
  /** Moves the box onto its shadow. */
  isPressed?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The shadow is a view, because `boxShadow` needs Android 9 and the app supports Android 7. */
export function HardShadowBox({
  children,
  isDanger = false,
  isPressed = false,
  style,
  contentStyle,
}: HardShadowBoxProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.shadow, isDanger && styles.dangerShadow]} />
      <View
        style={[
          styles.box,
          isDanger && styles.dangerBox,
          isPressed && styles.pressed,
          contentStyle,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const offset = sizes.shadowOffset;

const useStyles = createThemedStyles(({colors}) => ({
  container: {paddingRight: offset, paddingBottom: offset},
  shadow: {
    position: 'absolute',
    top: offset,
    left: offset,
    right: 0,
    bottom: 0,
    borderRadius: sizes.radius,
    backgroundColor: colors.foreground,
  },
  dangerShadow: {backgroundColor: colors.danger},
  box: {
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  dangerBox: {borderColor: colors.danger},
  pressed: {
    backgroundColor: colors.fillSubtle,
    transform: [{translateX: offset / 2}, {translateY: offset / 2}],
  },
}));
