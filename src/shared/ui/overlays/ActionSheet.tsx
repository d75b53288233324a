import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, Platform, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {strings} from '../../locale';
import {createThemedStyles, durationsMs, sizes, spacing} from '../../theme';
import {CheckboxMark} from '../controls/CheckboxMark';
import {OptionRow} from '../controls/OptionRow';
import type {IconName} from '../icon/AppIcon';
import {SectionHeading} from '../text/SectionHeading';
import {AppText} from '../text/AppText';
import {OverlayModal} from './OverlayModal';

export interface SheetAction {
  label: string;
  icon?: IconName;
  subtitle?: string;
  value?: string;
  isDanger?: boolean;
  /** When set, the action is a radio option. */
  isSelected?: boolean;
  /** Runs after the sheet has closed, so it can open a system picker or a dialog. */
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  /** A short text at the title's trailing edge. */
  detail?: string;
  message?: string;
  actions: SheetAction[];
  /** Called once the sheet has closed, before the chosen action. It must reset `isVisible`. */
  onClose: () => void;
}

const animationConfigs = {duration: durationsMs.normal};

export function ActionSheet(props: ActionSheetProps) {
  return props.isVisible ? <VisibleActionSheet {...props} /> : null;
}

function VisibleActionSheet({title, detail, message, actions, onClose}: ActionSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const chosenAction = useRef<SheetAction>(null);
  const [isModalVisible, setIsModalVisible] = useState(true);
  const closeSheet = () => sheetRef.current?.close();
  const isRadioGroup = actions.some(action => action.isSelected !== undefined);
  useEffect(() => Keyboard.dismiss(), []);

  function finishClosing() {
    const action = chosenAction.current;
    chosenAction.current = null;
    onClose();
    action?.onPress();
  }

  // iOS cannot present a picker until the modal is dismissed. Only iOS reports the dismissal.
  const handleSheetClosed = Platform.OS === 'ios' ? () => setIsModalVisible(false) : finishClosing;

  return (
    <OverlayModal
      aria-label={title}
      visible={isModalVisible}
      onRequestClose={closeSheet}
      onDismiss={finishClosing}
    >
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          animationConfigs={animationConfigs}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          onClose={handleSheetClosed}
          topInset={insets.top + spacing.xl}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, {paddingBottom: insets.bottom + spacing.md}]}>
              <SectionHeading title={title} count={detail} style={styles.title} />
              {message !== undefined && (
                <AppText variant="secondary" color="textSecondary" style={styles.message}>
                  {message}
                </AppText>
              )}
              <View role={isRadioGroup ? 'radiogroup' : undefined}>
                {actions.map((action, index) => (
                  <OptionRow
                    key={index}
                    icon={action.icon}
                    title={action.label}
                    subtitle={action.subtitle}
                    value={action.value}
                    isDanger={action.isDanger}
                    role={action.isSelected === undefined ? 'button' : 'radio'}
                    aria-checked={action.isSelected}
                    trailing={action.isSelected && <CheckboxMark isChecked />}
                    haptic="selection"
                    onPress={() => {
                      chosenAction.current ??= action;
                      closeSheet();
                    }}
                  />
                ))}
              </View>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </OverlayModal>
  );
}

function SheetBackdrop({style, ...props}: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={strings.common.close}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  root: {flex: 1},
  backdrop: {backgroundColor: colors.scrim},
  // The side borders lie outside the window, which leaves the top edge and its corners.
  background: {
    marginHorizontal: -sizes.border,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    backgroundColor: colors.strokeMuted,
  },
  content: {paddingHorizontal: spacing.gutter},
  title: {paddingTop: spacing.sm},
  message: {paddingBottom: spacing.sm},
}));
