import {StyleSheet, View} from 'react-native';
import type {RepeatRule, Timing} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {listWeekdays} from '../../../shared/time';
import {AppText, Chip, ChipGroup, InlineError, SectionHeading, TextField} from '../../../shared/ui';
import {buildDefaultRule, listPreviewDates} from '../model/timingChanges';

interface RepeatFieldsProps {
  timing: Timing;
  error?: string;
  onChange: (timing: Timing) => void;
}

const NO_BREAK_SPACE = '\u00a0';
const SHORTEST_MONTH_DAYS = 28;
const KINDS: {value: RepeatRule['kind'] | null; label: string}[] = [
  {value: null, label: strings.editor.none},
  {value: 'daily', label: strings.reminder.repeat.daily},
  {value: 'weekly', label: strings.reminder.repeat.weekly},
  {value: 'monthly', label: strings.reminder.repeat.monthly},
  {value: 'yearly', label: strings.reminder.repeat.yearly},
  {value: 'interval', label: strings.editor.everyNDays},
];

export function RepeatFields({timing, error, onChange}: RepeatFieldsProps) {
  const text = strings.editor;
  const {today, formatter} = useDisplayTime();
  const {date, repeatRule: rule} = timing;
  const changeRule = (repeatRule: RepeatRule | null) => onChange({...timing, repeatRule});

  function changeKind(kind: RepeatRule['kind'] | null) {
    if (kind !== rule?.kind) changeRule(kind && buildDefaultRule(kind, date ?? today));
  }

  function formatPreview(validRule: RepeatRule, firstDate: string): string {
    const dates = listPreviewDates(validRule, firstDate).map(next =>
      formatter.formatDate(next).replaceAll(' ', NO_BREAK_SPACE),
    );
    const isLateInMonth =
      validRule.kind === 'monthly' && validRule.dayOfMonth > SHORTEST_MONTH_DAYS;
    return text.nextDates(dates.join(' · ')) + (isLateInMonth ? `\n${text.shorterMonths}` : '');
  }

  const preview = error === undefined && rule && date ? formatPreview(rule, date) : undefined;
  const hasDayCountField = rule?.kind === 'monthly' || rule?.kind === 'interval';
  // Without a date, the error is about the date.
  const dayCountError = hasDayCountField && date !== null ? error : undefined;

  return (
    <>
      <SectionHeading title={text.repeat} />
      <ChipGroup
        label={text.repeat}
        options={KINDS}
        value={rule?.kind ?? null}
        onChange={changeKind}
      />
      {rule?.kind === 'weekly' && (
        <WeekdayChips
          weekdays={rule.weekdays}
          onChange={weekdays => changeRule({...rule, weekdays})}
        />
      )}
      {rule?.kind === 'monthly' && (
        <DayCountField
          label={text.dayOfMonth}
          value={rule.dayOfMonth}
          error={dayCountError}
          hint={preview}
          onChange={dayOfMonth => changeRule({...rule, dayOfMonth})}
        />
      )}
      {rule?.kind === 'interval' && (
        <DayCountField
          label={text.intervalDays}
          value={rule.intervalDays}
          error={dayCountError}
          hint={preview}
          onChange={intervalDays => changeRule({...rule, intervalDays})}
        />
      )}
      {error !== undefined && dayCountError === undefined && <InlineError message={error} />}
      {!hasDayCountField && preview !== undefined && (
        <AppText variant="metadata" color="textSecondary" style={styles.preview}>
          {preview}
        </AppText>
      )}
    </>
  );
}

interface WeekdayChipsProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

function WeekdayChips({weekdays, onChange}: WeekdayChipsProps) {
  const {firstWeekday, formatter} = useDisplayTime();

  function toggleWeekday(weekday: number) {
    const others = weekdays.filter(other => other !== weekday);
    onChange(others.length < weekdays.length ? others : [...others, weekday].sort());
  }

  return (
    <View role="group" aria-label={strings.editor.weekdays} style={styles.weekdays}>
      {listWeekdays(firstWeekday).map(weekday => (
        <Chip
          key={weekday}
          isSquare
          role="checkbox"
          label={formatter.formatWeekday(weekday, 'narrow')}
          aria-label={formatter.formatWeekday(weekday, 'long')}
          isSelected={weekdays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          style={styles.weekday}
        />
      ))}
    </View>
  );
}

interface DayCountFieldProps {
  label: string;
  /** 0 stands for an empty field. */
  value: number;
  error?: string;
  hint?: string;
  onChange: (value: number) => void;
}

function DayCountField({value, onChange, ...fieldProps}: DayCountFieldProps) {
  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      maxLength={4}
      selectTextOnFocus
      value={value === 0 ? '' : String(value)}
      onChangeText={input => /^\d*$/.test(input.trim()) && onChange(Number(input))}
    />
  );
}

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2, marginTop: spacing.xs},
  // Rounded down: in Yoga's 32-bit floats, seven exact sevenths can exceed the row and wrap.
  weekday: {width: '14.28%'},
  preview: {marginTop: spacing.sm},
});
