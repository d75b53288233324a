import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {
  buildDraft,
  EMPTY_DRAFT,
  MissingReminderScreen,
  useReminder,
  type ReminderDraft,
} from '../../../entities/reminder';
import {useDisplayTime} from '../../../shared/services';
import {ReminderForm} from './ReminderForm';

/** With `reminderId` it edits that reminder. Otherwise it creates one from `initialDraft`. */
type EditorParams = {reminderId?: string; initialDraft?: Partial<ReminderDraft>};

export function ReminderEditorPage({route}: StaticScreenProps<EditorParams>) {
  const {reminderId, initialDraft} = route.params;
  if (reminderId !== undefined) return <StoredReminderForm reminderId={reminderId} />;
  return <ReminderForm savedDraft={EMPTY_DRAFT} prefilledFields={initialDraft} />;
}

/** Reads the reminder once, so that a later pull or deletion leaves the open form alone. */
function StoredReminderForm({reminderId}: {reminderId: string}) {
  const {timeZone} = useDisplayTime();
  const query = useReminder(reminderId);
  const [savedDraft, setSavedDraft] = useState<ReminderDraft | null>(null);
  if (savedDraft === null && query.data) setSavedDraft(buildDraft(query.data, timeZone));

  if (savedDraft === null) return <MissingReminderScreen query={query} presentation="modal" />;
  return <ReminderForm reminderId={reminderId} savedDraft={savedDraft} />;
}
