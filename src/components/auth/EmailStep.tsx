import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useFocusAfterTransition } from '../../hooks/useFocusAfterTransition';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSendCode, type SentCode } from '../../hooks/useSignInRequests';
import { isValidEmail, normalizeEmail } from '../../services/auth/signInRules';
import type { SignInReason } from '../../stores/signInPromptStore';
import { AppText, Button, TextField } from '../common';
import { StepTitle } from './StepTitle';

interface EmailStepProps {
  reason: SignInReason;
  initialEmail: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailStep({ reason, initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();
  const sending = useSendCode();
  const inputRef = useRef<TextInput>(null);
  useFocusAfterTransition(inputRef);

  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: (email) => isValidEmail(email) || t('signIn.errors.emailInvalid') },
  });
  const submit = handleSubmit(({ email }) => {
    if (!isOnline || sending.isPending) return;
    sending.mutate(normalizeEmail(email), { onSuccess: (sentCode) => onCodeSent(sentCode) });
  });

  function changeEmail(email: string) {
    field.onChange(email);
    if (sending.isError) sending.reset();
  }

  return (
    <>
      <StepTitle title={t('signIn.title')}>
        <AppText color="secondaryText">{t(`signIn.reasons.${reason}`)}</AppText>
      </StepTitle>
      <TextField
        ref={inputRef}
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        error={fieldState.error?.message ?? sending.errorMessage}
        value={field.value}
        onChangeText={changeEmail}
        onSubmitEditing={() => submit()}
        submitBehavior="submit"
        enterKeyHint="send"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('signIn.sendCode')}
        isBusy={sending.isPending}
        disabled={!isOnline}
        onPress={() => submit()}
      />
      <AppText variant="detail" color="secondaryText" align="center">
        {t('signIn.emailHint')}
      </AppText>
    </>
  );
}
