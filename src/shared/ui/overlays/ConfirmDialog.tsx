import {strings} from '../../locale';
import {Dialog, type DialogProps} from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions' | 'onClose'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDanger?: boolean;
  /** The confirmed work is running: the dialog cannot be cancelled. */
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDanger = false,
  isBusy = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <Dialog
      {...dialogProps}
      onClose={() => !isBusy && onCancel()}
      actions={[
        {label: cancelLabel, isDisabled: isBusy, onPress: onCancel},
        {
          label: confirmLabel,
          variant: isDanger ? 'danger' : 'outline',
          isBusy,
          isDisabled: isConfirmDisabled,
          onPress: onConfirm,
        },
      ]}
    />
  );
}
