import {View} from 'react-native';
import {createThemedStyles, sizes} from '../../theme';
import {AppText} from './AppText';

interface TagProps {
  label: string;
  /** Outlined instead of filled, so that color is not the only difference. */
  isDanger?: boolean;
}

export function Tag({label, isDanger = false}: TagProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isDanger && styles.danger]}>
      <AppText variant="tag" color={isDanger ? 'danger' : 'foreground'}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: sizes.radiusSmall,
    borderWidth: 1,
    borderColor: colors.fillStrong,
    backgroundColor: colors.fillStrong,
  },
  danger: {borderColor: colors.danger, backgroundColor: 'transparent'},
}));
