import {useEffect, type RefObject} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import type {DraftErrors, ReminderDraft} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {createLineChangeHandler, TextField} from '../../../shared/ui';

interface TextFieldsProps {
  titleRef: RefObject<TextInput | null>;
  notesRef: RefObject<TextInput | null>;
  draft: ReminderDraft;
  errors: DraftErrors;
  shouldFocusTitle: boolean;
  onChange: (fields: Partial<ReminderDraft>) => void;
}

/** Focus during a modal's first frames shows a caret and no keyboard on Android. */
const FOCUS_DELAY_MS = 100;

export function TextFields(props: TextFieldsProps) {
  const {titleRef, notesRef, draft, errors, shouldFocusTitle, onChange} = props;

  useEffect(() => {
    if (!shouldFocusTitle) return;
    const timerId = setTimeout(() => {
      if (!notesRef.current?.isFocused()) titleRef.current?.focus();
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [shouldFocusTitle, titleRef, notesRef]);

  return (
    <View style={styles.fields}>
      <TextField
        ref={titleRef}
        multiline
        hasPrompt
        isLabelHidden
        label={strings.editor.title}
        placeholder={strings.editor.title}
        value={draft.title}
        error={errors.title}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={createLineChangeHandler({
          line: draft.title,
          onChangeLine: title => onChange({title}),
          onSubmit: () => titleRef.current?.blur(),
        })}
      />
      <TextField
        ref={notesRef}
        multiline
        isLabelHidden
        label={strings.editor.notes}
        placeholder={strings.editor.notes}
        value={draft.notes}
        error={errors.notes}
        onChangeText={notes => onChange({notes})}
        style={styles.notes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 10, paddingTop: spacing.sm},
  notes: {minHeight: 88},
});
