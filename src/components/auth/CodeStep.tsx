import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLayout } from '../../hooks/useLayout';
import { useVerifyCode, type SentCode } from '../../hooks/useSignInRequests';
import { hasErrorCode } from '../../services/api/apiError';
import { CODE_LENGTH } from '../../services/auth/signInRules';
import { spacing } from '../../theme';
import { Button, EmailText, InlineError } from '../common';
import { StepTitle } from './StepTitle';
import { ResendButton } from './ResendButton';
import { CodeField } from './CodeField';

/** After these refusals no input can succeed until a new code is sent. */
const SPENT_CODE_ERROR_CODES = ['code_expired', 'too_many_attempts', 'sign_in_locked'];

interface CodeStepProps {
  sentCode: SentCode;
  resending: {
    isPending: boolean;
    isSuccess: boolean;
    errorMessage: string | null;
    resend: () => void;
  };
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

/** Takes one code. Remount it for each new code, which resets the input and the countdown. */
export function CodeStep({ sentCode, resending, onChangeEmail, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation(['library', 'common']);
  const isOnline = useIsOnline();
  const { isHugeText } = useLayout();
  const verification = useVerifyCode(sentCode.email);
  useAndroidBack(true, onChangeEmail);
  useAnnouncement(resending.isSuccess ? t('signIn.codeResent') : t('signIn.codeTitle'));

  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: { validate: (code) => code.length === CODE_LENGTH || t('signIn.errors.codeIncomplete') },
  });
  const isCodeSpent = SPENT_CODE_ERROR_CODES.some((code) => hasErrorCode(verification.error, code));

  const submit = form.handleSubmit(({ code }) => {
    if (!isOnline || verification.isPending) return;
    verification.mutate(code, {
      onSuccess: onSignedIn,
      onError: (error) => {
        // After a connection failure the digits stay, so that Verify can repeat the request.
        if (hasErrorCode(error, 'code_invalid')) form.resetField('code');
      },
    });
  });

  function changeCode(code: string) {
    if (code === field.value || verification.isPending) return;
    field.onChange(code);
    form.clearErrors();
    verification.reset();
    if (code.length === CODE_LENGTH) void submit();
  }

  return (
    <>
      <StepTitle title={t('signIn.codeTitle')}>
        <View style={!isHugeText && styles.emailRow}>
          <EmailText
            email={sentCode.email}
            color="secondaryText"
            style={!isHugeText && styles.email}
          />
          <Button
            variant="plain"
            label={t('common:actions.change')}
            accessibilityHint={t('signIn.changeEmail')}
            onPress={onChangeEmail}
          />
        </View>
      </StepTitle>
      <CodeField
        code={field.value}
        hint={resending.isSuccess ? t('signIn.codeResent') : t('signIn.codeHint')}
        error={fieldState.error?.message ?? verification.errorMessage}
        disabled={isCodeSpent}
        onChange={changeCode}
      />
      <View style={styles.buttons}>
        <Button
          label={t('signIn.verify')}
          isBusy={verification.isPending}
          disabled={!isOnline || isCodeSpent}
          onPress={() => submit()}
        />
        <ResendButton
          resendAtMs={sentCode.resendAtMs}
          isBusy={resending.isPending}
          onPress={resending.resend}
        />
        {resending.errorMessage && <InlineError message={resending.errorMessage} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the button's touch target without adding visible space.
  emailRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  email: { flexShrink: 1, minWidth: 0, paddingVertical: spacing.md },
  buttons: { gap: spacing.xs },
});
