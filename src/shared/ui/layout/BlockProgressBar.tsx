import {View} from 'react-native';
import {createThemedStyles} from '../../theme';

interface BlockProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

const BLOCK_COUNT = 20;

export function BlockProgressBar({label, progress}: BlockProgressBarProps) {
  const styles = useStyles();
  const filledCount = Math.floor(progress * BLOCK_COUNT);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.bar}
    >
      {Array.from({length: BLOCK_COUNT}, (_, index) => (
        <View key={index} style={[styles.block, index < filledCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {alignSelf: 'stretch', flexDirection: 'row', gap: 3},
  block: {flex: 1, height: 14, backgroundColor: colors.fillStrong},
  filled: {backgroundColor: colors.foreground},
}));
