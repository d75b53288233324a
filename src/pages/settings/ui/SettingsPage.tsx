import {useNavigation} from '@react-navigation/native';
import {
  ON_TIME_GRACE_CHOICES_MINUTES,
  SNOOZE_CHOICES_MINUTES,
  useSettings,
} from '../../../entities/settings';
import {strings} from '../../../shared/locale';
import {formatDuration, MINUTE_MS} from '../../../shared/time';
import {OptionRow, ScreenHeader, ScrollScreen, SectionHeading, SwitchRow} from '../../../shared/ui';
import {SyncSettingsSection} from '../../../widgets/sync-settings';
import {useSaveSettings} from '../model/useSaveSettings';
import {BackupRows} from './BackupRows';
import {ChoiceRow} from './ChoiceRow';
import {DefaultAlertTimeRow} from './DefaultAlertTimeRow';
import {DeleteAllDataRow} from './DeleteAllDataRow';

const text = strings.settings;

function formatGrace(minutes: number): string {
  if (minutes === 0) return text.onTimeGrace.choice(minutes);
  return text.onTimeGrace.shortChoice(formatDuration(minutes * MINUTE_MS));
}

export function SettingsPage() {
  const navigation = useNavigation();
  const settings = useSettings();
  const saveChanges = useSaveSettings();
  return (
    <ScrollScreen presentation="tab" header={<ScreenHeader title={text.title} />}>
      <SectionHeading title={text.sections.alerts} />
      <DefaultAlertTimeRow
        time={settings.defaultAlertTime}
        onChange={defaultAlertTime => saveChanges({defaultAlertTime})}
      />
      <ChoiceRow
        icon="snooze"
        title={text.snooze.title}
        message={text.snooze.message}
        choices={SNOOZE_CHOICES_MINUTES}
        value={settings.snoozeMinutes}
        valueLabel={formatDuration(settings.snoozeMinutes * MINUTE_MS)}
        formatChoice={text.snooze.choice}
        onChange={snoozeMinutes => saveChanges({snoozeMinutes})}
      />
      <OptionRow
        icon="alertCheck"
        title={text.alertCheck}
        hasChevron
        onPress={() => navigation.navigate('AlertCheck')}
      />

      <SectionHeading title={text.sections.look} />
      <OptionRow
        icon="palette"
        title={text.theme.title}
        value={text.theme.modes[settings.theme]}
        hasChevron
        onPress={() => navigation.navigate('Theme')}
      />
      <SwitchRow
        icon="haptics"
        title={text.haptics}
        isOn={settings.hapticsEnabled}
        onChange={hapticsEnabled => saveChanges({hapticsEnabled})}
      />

      <SectionHeading title={text.sections.statistics} />
      <ChoiceRow
        icon="stopwatch"
        title={text.onTimeGrace.title}
        message={text.onTimeGrace.message}
        choices={ON_TIME_GRACE_CHOICES_MINUTES}
        value={settings.onTimeGraceMinutes}
        valueLabel={formatGrace(settings.onTimeGraceMinutes)}
        formatChoice={text.onTimeGrace.choice}
        onChange={onTimeGraceMinutes => saveChanges({onTimeGraceMinutes})}
      />

      <SyncSettingsSection />

      <SectionHeading title={text.sections.data} />
      <BackupRows />
      <DeleteAllDataRow />

      <SectionHeading title={text.sections.app} />
      <OptionRow
        icon="about"
        title={text.about.title}
        hasChevron
        onPress={() => navigation.navigate('About')}
      />
    </ScrollScreen>
  );
}
