import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {
  formatDue,
  getNextOccurrence,
  isRepeating,
  MissingReminderScreen,
  useReminder,
  type Reminder,
} from '../../../entities/reminder';
import {useCompletionActions} from '../../../features/complete-reminder';
import {useDeleteAction} from '../../../features/delete-reminder';
import {useRescheduleActions} from '../../../features/reschedule-reminder';
import {SnoozeRow} from '../../../features/snooze-reminder';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {
  AppButton,
  AppIconButton,
  AppText,
  OptionRow,
  ScreenHeader,
  ScrollScreen,
  useHaptics,
} from '../../../shared/ui';
import {SavedAttachmentsSection} from '../../../widgets/attachments';
import {
  ChangeFailureBanner,
  ConflictTexts,
  ProjectRow,
  SyncTag,
} from '../../../widgets/reminder-sync';
import {CompletionList} from './CompletionList';
import {NotesSection} from './NotesSection';
import {ScheduleRows} from './ScheduleRows';
import {StatusTags} from './StatusTags';

/** A longer title is set smaller, so that the schedule stays in view. */
const LONG_TITLE_LENGTH = 80;

export function ReminderDetailPage({route}: StaticScreenProps<{reminderId: string}>) {
  const query = useReminder(route.params.reminderId);
  if (!query.data) return <MissingReminderScreen query={query} />;
  return <ReminderDetail key={query.data.id} reminder={query.data} />;
}

function ReminderDetail({reminder}: {reminder: Reminder}) {
  const text = strings.detail;
  const navigation = useNavigation();
  const displayTime = useDisplayTime();
  const {now, timeZone} = displayTime;
  const triggerHaptic = useHaptics();
  const {markDone, reopen} = useCompletionActions();
  const {skipCurrentOccurrence} = useRescheduleActions();
  const deleteWithUndo = useDeleteAction();
  const isDone = reminder.state === 'done';
  const isWritable = !reminder.isReadOnly;

  /** Returns to the list, which shows the outcome. A second tap during the transition is ignored. */
  function leaveWithAction(action: () => unknown) {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    triggerHaptic('success');
    action();
  }

  const headerActions = (
    <>
      <AppIconButton
        icon="edit"
        label={text.edit}
        onPress={() => navigation.navigate('ReminderEditor', {reminderId: reminder.id})}
      />
      <AppIconButton
        icon="trash"
        color="danger"
        label={strings.common.delete}
        onPress={() => leaveWithAction(() => deleteWithUndo(reminder.id))}
      />
    </>
  );
  const mainButton = (
    <AppButton
      icon={isDone ? 'undo' : 'check'}
      label={isDone ? text.reopen : text.markDone}
      onPress={() => leaveWithAction(() => (isDone ? reopen(reminder) : markDone(reminder)))}
    />
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader onBack={() => navigation.goBack()} actions={isWritable && headerActions} />
      }
      footer={isWritable && mainButton}
    >
      <AppText
        selectable
        role="heading"
        variant={reminder.title.length > LONG_TITLE_LENGTH ? 'heading' : 'detailTitle'}
      >
        {reminder.title}
      </AppText>
      <StatusTags reminder={reminder}>
        <SyncTag reminder={reminder} />
      </StatusTags>
      <ChangeFailureBanner reminderId={reminder.id} />
      <ScheduleRows reminder={reminder} />
      <ProjectRow reminderId={reminder.id} />
      <SnoozeRow reminder={reminder} />
      {isRepeating(reminder) && isWritable && !isDone && (
        <OptionRow
          icon="forward"
          title={text.skip}
          subtitle={text.skipTo(formatDue(getNextOccurrence(reminder, now, timeZone), displayTime))}
          onPress={() => leaveWithAction(() => skipCurrentOccurrence(reminder))}
        />
      )}
      {reminder.notes !== '' && <NotesSection notes={reminder.notes} />}
      <ConflictTexts reminder={reminder} />
      <SavedAttachmentsSection reminderId={reminder.id} />
      {reminder.repeatRule && <CompletionList reminderId={reminder.id} />}
    </ScrollScreen>
  );
}
