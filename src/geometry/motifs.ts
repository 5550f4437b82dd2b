import motifOutlines from '../../server/runeline/motifs/motifs.json';

export const PRESET_MOTIF_IDS = [
  'heart',
  'leaf',
  'tree',
  'star',
  'lightning',
  'arrow',
  'fish',
  'bone',
] as const;

export type PresetMotifId = (typeof PRESET_MOTIF_IDS)[number];
export type MotifId = PresetMotifId | 'custom';

/** A point of the unit box: x to the right, y down. */
export type UnitPoint = [x: number, y: number];

/** Returns the outline of a preset motif, or `customPoints` for the custom motif. */
export function getMotifPoints(
  motifId: MotifId,
  customPoints?: readonly UnitPoint[] | null,
): readonly UnitPoint[] {
  if (motifId === 'custom') return customPoints ?? [];
  return motifOutlines[motifId] as UnitPoint[];
}
