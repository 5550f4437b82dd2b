export const MAX_NAME_LENGTH = 60;

/** Control characters, lone surrogates and the two noncharacters that GPX cannot hold. */
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/u;

export type RouteNameError = 'blank' | 'tooLong' | 'forbiddenCharacter';

export function normalizeRouteName(input: string): string {
  return input.trim();
}

/** Counts as the server does: Unicode code points, after trimming. */
export function countNameCharacters(input: string): number {
  return [...normalizeRouteName(input)].length;
}

export function findRouteNameError(input: string): RouteNameError | null {
  const characterCount = countNameCharacters(input);
  if (characterCount === 0) return 'blank';
  if (characterCount > MAX_NAME_LENGTH) return 'tooLong';
  return FORBIDDEN_CHARACTER_PATTERN.test(normalizeRouteName(input)) ? 'forbiddenCharacter' : null;
}
