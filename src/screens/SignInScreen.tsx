import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { CodeStep } from '../components/auth/CodeStep';
import { EmailStep } from '../components/auth/EmailStep';
import { FORM_MAX_WIDTH, SignInHeader } from '../components/auth/SignInHeader';
import { Screen } from '../components/common';
import { useSendCode, type SentCode } from '../hooks/useSignInRequests';
import type { RootStackScreenProps } from '../navigation/types';
import { getSession } from '../stores/sessionStore';
import { closeSignInPrompt } from '../stores/signInPromptStore';

export function SignInScreen({ navigation, route }: RootStackScreenProps<'SignIn'>) {
  // After a refused refresh, the expired session still holds the address.
  const [email, setEmail] = useState(getSession()?.email ?? '');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const resending = useSendCode();

  // Covers every way out: success, the close button, the back button and the swipe.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        Keyboard.dismiss();
        closeSignInPrompt();
      }),
    [navigation],
  );

  function showCodeStep(nextSentCode: SentCode) {
    setEmail(nextSentCode.email);
    setSentCode(nextSentCode);
  }

  function showEmailStep() {
    resending.reset();
    setSentCode(null);
  }

  function resendCode() {
    resending.mutate(email, { onSuccess: showCodeStep });
  }

  return (
    <Screen header={<SignInHeader onClose={navigation.goBack} />} contentStyle={styles.content}>
      {sentCode === null ? (
        <EmailStep reason={route.params.reason} initialEmail={email} onCodeSent={showCodeStep} />
      ) : (
        <CodeStep
          key={sentCode.resendAtMs}
          sentCode={sentCode}
          resending={{ ...resending, resend: resendCode }}
          onChangeEmail={showEmailStep}
          onSignedIn={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: FORM_MAX_WIDTH },
});
