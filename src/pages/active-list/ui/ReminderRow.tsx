import {useRecyclingState} from '@shopify/flash-list';
import {memo} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {strings} from '../../../shared/locale';
import {areRowPropsEqual} from '../../../shared/paging';
import {createThemedStyles, sizes, spacing} from '../../../shared/theme';
import {CheckboxMark, SpringPressable, useHaptics} from '../../../shared/ui';
import type {ActiveReminder} from '../api/activeListQueries';
import type {DueGroup} from '../model/dueGroups';
import {RowContent} from './RowContent';
import {SwipeToDelete} from './SwipeToDelete';

export interface RowActions {
  openDetail: (reminder: ActiveReminder) => void;
  openMenu: (reminder: ActiveReminder) => void;
  /** Both settle when the list shows the outcome, which is the same row after a failure. */
  markDone: (reminder: ActiveReminder) => Promise<void>;
  deleteReminder: (reminder: ActiveReminder) => Promise<void>;
}

interface ReminderRowProps {
  reminder: ActiveReminder;
  group: DueGroup;
  terms: readonly string[];
  hasSyncBadge: boolean;
  actions: RowActions;
}

const ACCESSIBILITY_ACTIONS = [
  {name: 'delete', label: strings.common.delete},
  {name: 'move', label: strings.activeList.menu.accessibilityAction},
];

export const ReminderRow = memo(function ReminderRowView(props: ReminderRowProps) {
  const {reminder, group, terms, hasSyncBadge, actions} = props;
  const isWritable = !reminder.isReadOnly;
  const styles = useStyles();
  const triggerHaptic = useHaptics();
  const [isChecked, setIsChecked] = useRecyclingState(false, [reminder.id, reminder.dueAt]);

  function handleCheck() {
    setIsChecked(true);
    void actions.markDone(reminder).then(() => setIsChecked(false));
  }

  function handleLongPress() {
    triggerHaptic('impact');
    actions.openMenu(reminder);
  }

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'delete') void actions.deleteReminder(reminder);
    if (nativeEvent.actionName === 'move') actions.openMenu(reminder);
  }

  return (
    <SwipeToDelete
      recyclingKey={reminder.id}
      isEnabled={isWritable}
      onDelete={() => actions.deleteReminder(reminder)}
    >
      {isSwiping => (
        <View style={styles.row}>
          <SpringPressable
            role="checkbox"
            aria-label={strings.activeList.markDone(reminder.title)}
            aria-checked={isChecked}
            disabled={!isWritable}
            haptic="success"
            onPress={() => !isChecked && !isSwiping && handleCheck()}
            pressedScale={0.85}
            pressedStyle={null}
            style={[styles.check, !isWritable && styles.disabled]}
          >
            <CheckboxMark isInline isChecked={isChecked} />
          </SpringPressable>
          <RowContent
            reminder={reminder}
            group={group}
            terms={terms}
            hasSyncBadge={hasSyncBadge}
            accessibilityActions={isWritable ? ACCESSIBILITY_ACTIONS : undefined}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={() => !isSwiping && actions.openDetail(reminder)}
            onLongPress={isWritable && !isSwiping ? handleLongPress : undefined}
          />
        </View>
      )}
    </SwipeToDelete>
  );
}, areRowPropsEqual);

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', backgroundColor: colors.background},
  check: {
    width: 50,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.gutter,
    paddingTop: 9,
  },
  disabled: {opacity: 0.4},
}));
