import {useRecyclingState} from '@shopify/flash-list';
import {replaceEqualDeep} from '@tanstack/react-query';
import {memo, useEffect, useRef} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {strings} from '../../../shared/locale';
import {createThemedStyles, sizes, spacing} from '../../../shared/theme';
import {AppIcon, AppText, CheckboxMark, SpringPressable, useHaptics} from '../../../shared/ui';
import type {ActiveReminder} from '../api/activeListQueries';
import type {DueGroup} from '../model/dueGroups';
import {RowContent} from './RowContent';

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

const SWIPE_THRESHOLD = 96;
const ACCESSIBILITY_ACTIONS = [
  {name: 'delete', label: strings.common.delete},
  {name: 'move', label: strings.activeList.menu.accessibilityAction},
];

const renderDeleteAction = () => <DeleteAction />;

/** A refresh makes new objects for the rows that changed position, so values are compared. */
const arePropsEqual = (previous: ReminderRowProps, next: ReminderRowProps) =>
  replaceEqualDeep(previous, next) === previous;

export const ReminderRow = memo(function ReminderRowView(props: ReminderRowProps) {
  const {reminder, group, terms, hasSyncBadge, actions} = props;
  const isWritable = !reminder.isReadOnly;
  const styles = useStyles();
  const triggerHaptic = useHaptics();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const [isChecked, setIsChecked] = useRecyclingState(false, [reminder.id, reminder.dueAt]);

  function resetSwipe() {
    if (isSwiping.current) swipeableRef.current?.reset();
    isSwiping.current = false;
  }
  // FlashList reuses this component for other reminders.
  useEffect(resetSwipe, [reminder.id]);

  function handleCheck() {
    setIsChecked(true);
    void actions.markDone(reminder).then(() => setIsChecked(false));
  }

  function handleSwipe() {
    triggerHaptic('impact');
    void actions.deleteReminder(reminder).then(resetSwipe);
  }

  function handleLongPress() {
    if (isSwiping.current) return;
    triggerHaptic('impact');
    actions.openMenu(reminder);
  }

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'delete') void actions.deleteReminder(reminder);
    if (nativeEvent.actionName === 'move') actions.openMenu(reminder);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isWritable}
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={handleSwipe}
    >
      <View style={styles.row}>
        <SpringPressable
          role="checkbox"
          aria-label={strings.activeList.markDone(reminder.title)}
          aria-checked={isChecked}
          disabled={!isWritable}
          haptic="success"
          onPress={() => !isChecked && handleCheck()}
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
          onPress={() => !isSwiping.current && actions.openDetail(reminder)}
          onLongPress={isWritable ? handleLongPress : undefined}
        />
      </View>
    </Swipeable>
  );
}, arePropsEqual);

function DeleteAction() {
  return (
    <View aria-hidden style={useStyles().deleteAction}>
      <AppIcon name="trash" size={20} color="background" />
      <AppText variant="button" color="background" maxFontSizeMultiplier={1.3}>
        {strings.common.delete}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', backgroundColor: colors.background},
  check: {
    width: 50,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.gutter,
    paddingTop: 9,
  },
  disabled: {opacity: 0.4},
  deleteAction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.danger,
  },
}));
