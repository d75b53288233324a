import {useState} from 'react';
import {ActionSheet, OptionRow, type IconName} from '../../../shared/ui';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  /** Explains the setting in the sheet. */
  message: string;
  choices: readonly Value[];
  value: Value;
  formatChoice: (value: Value) => string;
  /** The short form of `value`, for the row. */
  valueLabel: string;
  onChange: (value: Value) => void;
}

/** A settings row that opens a sheet of radio options. */
export function ChoiceRow<Value>({
  icon,
  title,
  message,
  choices,
  value,
  formatChoice,
  valueLabel,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <OptionRow
        icon={icon}
        title={title}
        value={valueLabel}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={title}
        message={message}
        actions={choices.map(choice => ({
          label: formatChoice(choice),
          isSelected: choice === value,
          onPress: () => onChange(choice),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
