import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {strings} from '../../../shared/locale';
import type {DatePickerProps} from '../../../shared/platform';
import {createThemedStyles, sizes, spacing, useAppTheme} from '../../../shared/theme';
import {AppButton, OverlayModal, SectionHeading} from '../../../shared/ui';
import {formatPickerValue, getPickerTimeZone, parsePickerValue} from './pickerValue';

export function IosDatePicker({mode, value, onConfirm, onDismiss}: DatePickerProps) {
  const styles = useStyles();
  const {colors, isDark} = useAppTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, value));

  return (
    <OverlayModal animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <Pressable accessible={false} onPress={onDismiss} style={styles.fill} />
        <View style={[styles.sheet, {paddingBottom: insets.bottom + spacing.md}]}>
          <SectionHeading title={strings.system.pickerTitle[mode]} />
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            timeZoneName={getPickerTimeZone(mode)}
            onValueChange={(_event, date) => setSelectedDate(date)}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.foreground}
            textColor={colors.foreground}
            style={styles.picker}
          />
          <View style={styles.actions}>
            <AppButton
              variant="outline"
              label={strings.common.cancel}
              onPress={onDismiss}
              style={styles.fill}
            />
            <AppButton
              label={strings.system.pickerConfirm}
              onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
              style={styles.fill}
            />
          </View>
        </View>
      </View>
    </OverlayModal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {flex: 1},
  scrim: {flex: 1, backgroundColor: colors.scrim},
  // The side borders lie outside the window, which leaves the top edge and its corners.
  sheet: {
    marginHorizontal: -sizes.border,
    paddingHorizontal: spacing.gutter,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderTopLeftRadius: spacing.lg,
    borderTopRightRadius: spacing.lg,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  picker: {alignSelf: 'center'},
  actions: {flexDirection: 'row', gap: spacing.md, marginTop: spacing.md},
}));
