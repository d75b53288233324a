import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles, sizes} from '../../theme';
import {AppIcon} from '../icon/AppIcon';

const BOX_SIZE = 22;

interface CheckboxMarkProps {
  isChecked: boolean;
  /** Keeps a top-aligned mark centered on the first line of text at any text size. */
  isInline?: boolean;
}

/** Decorative: the pressable parent has the `checkbox` role and its state. */
export function CheckboxMark({isChecked, isInline = false}: CheckboxMarkProps) {
  const styles = useStyles();
  const scaledSize = BOX_SIZE * useWindowDimensions().fontScale;
  const marginTop = Math.max((scaledSize - BOX_SIZE) / 2, 0);
  return (
    <View aria-hidden style={[styles.box, isChecked && styles.checked, isInline && {marginTop}]}>
      {isChecked && <AppIcon name="check" size={18} color="background" />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radiusSmall,
    borderWidth: sizes.border,
    borderColor: colors.foreground,
  },
  checked: {backgroundColor: colors.foreground},
}));
