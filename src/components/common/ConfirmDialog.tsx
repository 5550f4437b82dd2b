import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { InlineError } from './InlineError';

interface ConfirmDialogProps extends Omit<DialogProps, 'onDismiss'> {
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  /** Disables the confirm button. */
  disabled?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. `children` appear between the message and the buttons. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isBusy,
  disabled,
  error,
  onConfirm,
  onCancel,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps} onDismiss={onCancel}>
      {children}
      {error && <InlineError message={error} />}
      <Button
        variant="destructive"
        label={confirmLabel}
        isBusy={isBusy}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
