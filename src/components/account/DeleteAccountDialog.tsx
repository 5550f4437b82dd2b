import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useDeleteAccount } from '../../hooks/useAccountActions';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFocusAfterTransition } from '../../hooks/useFocusAfterTransition';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConfirmDialog, TextField, type TextFieldProps } from '../common';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

/** Mounts with the dialog's content, so it takes the focus each time the dialog opens. */
function ConfirmationField(props: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  useFocusAfterTransition(inputRef);
  return <TextField ref={inputRef} {...props} />;
}

interface DeleteAccountDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteAccountDialog({ isVisible, onClose }: DeleteAccountDialogProps) {
  const { t } = useTranslation('library');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const { field } = useController({ control: form.control, name: 'confirmation' });
  const isConfirmed = field.value.trim().toUpperCase() === CONFIRMATION_WORD;

  function closeDialog() {
    form.reset();
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('account.deleteTitle')}
      message={t('account.deleteBody', { word: CONFIRMATION_WORD })}
      confirmLabel={t('account.delete')}
      isBusy={deletion.isPending}
      disabled={!isConfirmed || !isOnline}
      error={deletion.error && getErrorMessage(deletion.error, t('account.deleteFailed'))}
      onConfirm={() => deletion.mutate()}
      onCancel={closeDialog}
    >
      <ConfirmationField
        label={t('account.deleteLabel')}
        value={field.value}
        onChangeText={field.onChange}
        enterKeyHint="done"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
