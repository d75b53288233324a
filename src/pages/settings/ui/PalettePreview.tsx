import {View} from 'react-native';
import {strings} from '../../../shared/locale';
import {createThemedStyles, sizes, spacing} from '../../../shared/theme';
import {AppText, CheckboxMark} from '../../../shared/ui';

const text = strings.settings.theme.preview;

/** A miniature of the Active list, in the palette of the nearest PaletteProvider. */
export function PalettePreview({name, isSelected}: {name: string; isSelected: boolean}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="button"
          maxFontSizeMultiplier={1.15}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        {isSelected && <CheckboxMark isChecked />}
      </View>
      <SampleRow {...text.overdue} isOverdue />
      <SampleRow {...text.today} isOverdue={false} />
    </View>
  );
}

function SampleRow({title, due, isOverdue}: {title: string; due: string; isOverdue: boolean}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.checkbox} />
      <View>
        <AppText variant="caption" maxFontSizeMultiplier={1}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={isOverdue ? 'danger' : 'textSecondary'}
          maxFontSizeMultiplier={1}
        >
          {due}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flexGrow: 1,
    gap: 10,
    padding: spacing.md,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.strokeMuted,
    backgroundColor: colors.background,
  },
  header: {minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  name: {flex: 1},
  row: {flexDirection: 'row', gap: spacing.sm},
  checkbox: {
    width: 13,
    height: 13,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.foreground,
  },
}));
