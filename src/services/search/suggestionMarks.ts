import type { Suggestion } from './searchJob';

export type SuggestionMark = 'bestMatch' | 'closest' | 'upright';

const MAX_CLOSE_START_M = 300;
const MAX_UPRIGHT_TILT_DEG = 20;

/** Returns what sets `suggestion` apart among `suggestions`, which are sorted by score. */
export function getSuggestionMarks(
  suggestion: Suggestion,
  suggestions: readonly Suggestion[],
): SuggestionMark[] {
  const { startDistanceM, uprightBearing } = suggestion;
  const marks: SuggestionMark[] = [];
  if (suggestions.length > 1) {
    const closest = suggestions.reduce((best, other) =>
      other.startDistanceM < best.startDistanceM ? other : best,
    );
    if (suggestion === suggestions[0]) marks.push('bestMatch');
    if (suggestion === closest && startDistanceM <= MAX_CLOSE_START_M) marks.push('closest');
  }
  if (Math.min(uprightBearing, 360 - uprightBearing) <= MAX_UPRIGHT_TILT_DEG) marks.push('upright');
  return marks;
}
