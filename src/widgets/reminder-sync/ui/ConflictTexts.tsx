import {View} from 'react-native';
import {buildDraft, useChangeFailureMessage, type Reminder} from '../../../entities/reminder';
import {editReminder} from '../../../features/save-reminder';
import {
  dismissConflictText,
  useReminderSyncDetails,
  type ConflictText,
} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {useDisplayTime, useServices} from '../../../shared/services';
import {createThemedStyles, sizes, spacing} from '../../../shared/theme';
import {AppButton, AppText, SectionHeading} from '../../../shared/ui';

const text = strings.sync.conflict;

/** Shows each title or note that lost a conflict, until the user restores or dismisses it. */
export function ConflictTexts({reminder}: {reminder: Reminder}) {
  const conflictTexts = useReminderSyncDetails(reminder.id).data?.conflictTexts ?? [];
  return conflictTexts.map(conflictText => (
    <ConflictSection key={conflictText.id} reminder={reminder} conflictText={conflictText} />
  ));
}

interface ConflictSectionProps {
  reminder: Reminder;
  conflictText: ConflictText;
}

function ConflictSection({reminder, conflictText}: ConflictSectionProps) {
  const services = useServices();
  const styles = useStyles();
  const {formatter, timeZone} = useDisplayTime();
  const showFailure = useChangeFailureMessage();
  const dismissText = () => dismissConflictText(services, conflictText.id);

  async function restoreText() {
    const initialDraft = buildDraft(reminder, timeZone);
    const draft = {...initialDraft, [conflictText.field]: conflictText.text};
    await editReminder(services, {reminderId: reminder.id, initialDraft, draft});
    await dismissText();
  }

  return (
    <>
      <SectionHeading
        title={text.headings[conflictText.field]}
        count={formatter.formatTimestamp(conflictText.createdAt)}
      />
      <AppText selectable variant="body" style={styles.text}>
        {conflictText.text}
      </AppText>
      <AppText variant="metadata" color="textSecondary">
        {text.message}
      </AppText>
      <View style={styles.actions}>
        {!reminder.isReadOnly && (
          <AppButton
            variant="link"
            label={text.restore}
            onPress={() => void restoreText().catch(showFailure)}
          />
        )}
        <AppButton
          variant="link"
          label={strings.common.dismiss}
          onPress={() => void dismissText().catch(showFailure)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  text: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: sizes.radius,
    backgroundColor: colors.fillSubtle,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter},
}));
