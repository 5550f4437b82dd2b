import { AppText, type AppTextProps } from './AppText';

const ZERO_WIDTH_SPACE = '\u200B';

/** An email address that wraps before its `@` instead of inside its domain. */
export function EmailText({ email, ...textProps }: AppTextProps & { email: string }) {
  return (
    <AppText aria-label={email} {...textProps}>
      {email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
    </AppText>
  );
}
