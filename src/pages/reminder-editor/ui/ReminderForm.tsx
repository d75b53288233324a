import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, View, type ScrollView, type TextInput} from 'react-native';
import {
  getDraftChanges,
  useChangeFailureMessage,
  validateDraft,
  type ReminderDraft,
} from '../../../entities/reminder';
import {useDraftAttachments} from '../../../features/attach-file';
import {createReminder, editReminder} from '../../../features/save-reminder';
import {strings} from '../../../shared/locale';
import {useServices} from '../../../shared/services';
import {
  AppButton,
  ConfirmDialog,
  ScreenHeader,
  ScrollScreen,
  useDiscardGuard,
  useHaptics,
} from '../../../shared/ui';
import {DraftAttachmentsSection} from '../../../widgets/attachments';
import {AlertFields} from './AlertFields';
import {DueFields} from './DueFields';
import {RepeatFields} from './RepeatFields';
import {TextFields} from './TextFields';

interface ReminderFormProps {
  /** Undefined for a new reminder. */
  reminderId?: string;
  savedDraft: ReminderDraft;
  prefilledFields?: Partial<ReminderDraft>;
}

export function ReminderForm({reminderId, savedDraft, prefilledFields}: ReminderFormProps) {
  const text = strings.editor;
  const isNew = reminderId === undefined;
  const services = useServices();
  const navigation = useNavigation();
  const triggerHaptic = useHaptics();
  const showFailure = useChangeFailureMessage(text.saveFailed);
  const scrollRef = useRef<ScrollView>(null);
  const titleRef = useRef<TextInput>(null);
  const notesRef = useRef<TextInput>(null);
  const repeatFieldsTop = useRef(0);
  const [draft, setDraft] = useState({...savedDraft, ...prefilledFields});
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const isSaveStarted = useRef(false);
  const draftAttachments = useDraftAttachments(reminderId);
  const {addedAttachments, removedAttachments, isImporting} = draftAttachments;

  const changes = getDraftChanges(savedDraft, draft);
  const errors = validateDraft(isNew ? draft : changes);
  const hasChanges = Object.keys(changes).length > 0 || draftAttachments.hasChanges || isImporting;
  const discardGuard = useDiscardGuard(hasChanges && status !== 'saved');
  const updateDraft = (fields: Partial<ReminderDraft>) =>
    setDraft(currentDraft => ({...currentDraft, ...fields}));

  // Runs after the render that lifts the discard guard.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [status, navigation]);

  function showValidationErrors() {
    setStatus('rejected');
    triggerHaptic('error');
    if (errors.title ?? errors.notes) {
      // The field may have the focus already, and be scrolled out of view.
      scrollRef.current?.scrollTo({y: 0});
      (errors.title ? titleRef : notesRef).current?.focus();
      return;
    }
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({y: repeatFieldsTop.current});
  }

  async function saveDraft() {
    if (Object.keys(errors).length > 0) return showValidationErrors();
    // A double tap must not save twice.
    if (isSaveStarted.current) return;
    isSaveStarted.current = true;
    try {
      if (isNew) {
        await createReminder(services, draft, addedAttachments);
      } else {
        const edit = {reminderId, initialDraft: savedDraft, draft};
        await editReminder(services, {...edit, addedAttachments, removedAttachments});
      }
      Keyboard.dismiss();
      setStatus('saved');
    } catch (error) {
      isSaveStarted.current = false;
      showFailure(error);
    }
  }

  // An empty title is an error only once the user has tried to save.
  const titleError = status === 'rejected' || draft.title.trim() ? errors.title : undefined;

  return (
    <ScrollScreen
      presentation="modal"
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={isNew ? text.newTitle : text.editTitle}
          onCancel={() => navigation.goBack()}
          trailing={
            <AppButton
              isCompact
              isDisabled={isImporting}
              label={strings.common.save}
              onPress={() => void saveDraft()}
            />
          }
        />
      }
    >
      <TextFields
        titleRef={titleRef}
        notesRef={notesRef}
        draft={draft}
        errors={{title: titleError, notes: errors.notes}}
        shouldFocusTitle={isNew}
        onChange={updateDraft}
      />
      <DueFields timing={draft.timing} onChange={timing => updateDraft({timing})} />
      <AlertFields draft={draft} onChange={updateDraft} />
      <View onLayout={event => (repeatFieldsTop.current = event.nativeEvent.layout.y)}>
        <RepeatFields
          timing={draft.timing}
          error={errors.timing}
          onChange={timing => updateDraft({timing})}
        />
      </View>
      <DraftAttachmentsSection draft={draftAttachments} />
      <ConfirmDialog
        isDanger
        isVisible={discardGuard.isPromptVisible}
        title={text.discard.title}
        message={isNew ? text.discard.newMessage : text.discard.editMessage}
        confirmLabel={text.discard.confirm}
        cancelLabel={text.discard.cancel}
        onConfirm={discardGuard.discardChanges}
        onCancel={discardGuard.keepEditing}
      />
    </ScrollScreen>
  );
}
