import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Keyboard, ScrollView, StyleSheet, View, type TextInput} from 'react-native';
import {
  formatDue,
  useChangeFailureMessage,
  validateDraft,
  type Reminder,
} from '../../../entities/reminder';
import {QuickAddChips, QuickAddField, useQuickAddLine} from '../../../features/quick-add';
import {createReminder} from '../../../features/save-reminder';
import {strings} from '../../../shared/locale';
import {useDisplayTime, useServices} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {AppIconButton, InlineError, useHaptics, useMessages} from '../../../shared/ui';

export function CaptureBar() {
  const text = strings.quickAdd;
  const services = useServices();
  const navigation = useNavigation();
  const displayTime = useDisplayTime();
  const triggerHaptic = useHaptics();
  const {showInfo} = useMessages();
  const showFailure = useChangeFailureMessage(text.saveFailed);
  const {line, setLine, isEmpty, preview, parseLine, ignorePhrases, consumeLine} =
    useQuickAddLine();
  const [titleError, setTitleError] = useState<string>();
  const inputRef = useRef<TextInput>(null);
  const savingLine = useRef<string>(null);

  function confirmSave(reminder: Reminder) {
    const due = formatDue(reminder, displayTime);
    triggerHaptic('success');
    showInfo(due ? text.added(reminder.title, due) : text.addedWithoutDate(reminder.title), {
      label: text.view,
      onPress() {
        Keyboard.dismiss();
        navigation.navigate('ReminderDetail', {reminderId: reminder.id});
      },
    });
  }

  async function saveLine() {
    const {title, timing} = await parseLine();
    const error = validateDraft({title}).title;
    setTitleError(error);
    if (error) return triggerHaptic('error');
    const reminder = await createReminder(services, {title, timing});
    consumeLine();
    confirmSave(reminder);
  }

  function submitLine() {
    if (isEmpty) return Keyboard.dismiss();
    // A second Enter during the save must not save the line twice.
    if (savingLine.current !== null && line.startsWith(savingLine.current)) return;
    savingLine.current = line;
    inputRef.current?.focus();
    void saveLine()
      .catch(showFailure)
      .finally(() => (savingLine.current = null));
  }

  async function carryLineToEditor() {
    const {title, timing} = await parseLine();
    navigation.navigate('ReminderEditor', {initialDraft: {title, timing}});
    setTitleError(undefined);
    consumeLine();
  }

  const editorButton = (
    <AppIconButton
      icon="edit"
      iconSize={20}
      label={text.openEditor}
      onPress={() => void carryLineToEditor().catch(showFailure)}
    />
  );

  return (
    <View style={styles.bar}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        style={styles.notices}
      >
        {titleError && (
          <View style={styles.error}>
            <InlineError message={titleError} />
          </View>
        )}
        {preview && (
          <QuickAddChips
            preview={preview}
            onDismiss={kind => {
              ignorePhrases(kind);
              setTitleError(undefined);
              inputRef.current?.focus();
            }}
          />
        )}
      </ScrollView>
      <View style={styles.row}>
        <QuickAddField
          ref={inputRef}
          line={line}
          markedRanges={preview?.phrases ?? []}
          isInvalid={titleError !== undefined}
          trailing={!isEmpty && editorButton}
          onChangeLine={value => {
            setLine(value);
            setTitleError(undefined);
          }}
          onSubmit={submitLine}
        />
        <AppIconButton
          variant="filled"
          icon={isEmpty ? 'plus' : 'arrowUp'}
          label={isEmpty ? strings.activeList.add : text.save}
          onPress={isEmpty ? () => navigation.navigate('ReminderEditor', {}) : submitLine}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Where the keyboard leaves too little room, the chips scroll and the field stays in view.
  bar: {flexShrink: 1},
  notices: {flexGrow: 0},
  error: {paddingBottom: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
});
