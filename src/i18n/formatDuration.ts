/** "0:42" for 42 whole seconds. The pattern is the same in all five languages. */
export function formatDuration(durationS: number): string {
  return `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;
}
