import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../theme';
import {Chip} from './Chip';

interface ChipGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly {value: Value; label: string}[];
  /** A value that no option has selects none. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function ChipGroup<Value>({label, options, value, onChange, style}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
