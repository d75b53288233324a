import {View} from 'react-native';
import {createThemedStyles, sizes} from '../../theme';
import {AppIcon} from '../icon/AppIcon';

/** Decorative: the pressable parent has the `checkbox` role and its state. */
export function CheckboxMark({isChecked}: {isChecked: boolean}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <AppIcon name="check" size={18} color="background" />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radiusSmall,
    borderWidth: sizes.border,
    borderColor: colors.foreground,
  },
  checked: {backgroundColor: colors.foreground},
}));
