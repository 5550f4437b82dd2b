export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** Catches typing mistakes. The server applies the full address syntax. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function normalizeEmail(input: string): string {
  return input.trim().toLowerCase();
}

export function isValidEmail(input: string): boolean {
  const email = normalizeEmail(input);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** Returns the first digits of typed or pasted text, such as "123 456". */
export function extractCodeDigits(input: string): string {
  return input.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
