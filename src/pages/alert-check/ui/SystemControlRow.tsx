import {StyleSheet} from 'react-native';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {AppButton, OptionRow, Tag} from '../../../shared/ui';
import type {SystemControl} from '../model/alertReadiness';

const ICON_BY_SETTING = {
  permission: 'bell',
  channel: 'sound',
  exactAlarms: 'alarmClock',
  battery: 'battery',
} as const;

export function SystemControlRow({setting, state, onFix}: SystemControl & {onFix: () => void}) {
  const text = strings.alerts.check.controls[setting];
  const rowProps = {icon: ICON_BY_SETTING[setting], title: text.title};
  if (state === 'allowed') return <OptionRow {...rowProps} tag={<Tag label={text.allowed} />} />;
  return (
    <>
      <OptionRow
        {...rowProps}
        subtitle={text.advice}
        tag={<Tag isDanger label={text.restricted} />}
      />
      <AppButton variant="link" label={text.action} onPress={onFix} style={styles.fixButton} />
    </>
  );
}

/** The width of a row's icon and its gap, so that the button lines up with the row's text. */
const ROW_TEXT_INSET = 38;

const styles = StyleSheet.create({
  fixButton: {alignSelf: 'flex-start', marginStart: ROW_TEXT_INSET, marginTop: -spacing.md},
});
