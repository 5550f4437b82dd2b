import { create } from 'zustand';

import type { MotifId, UnitPoint } from '../geometry/motifs';

export const MIN_TARGET_KM = 2;
export const MAX_TARGET_KM = 42;
export const TARGET_STEP_KM = 0.5;

export type NetworkMode = 'roads' | 'roads_trails';

export interface SearchStart {
  lat: number;
  lon: number;
  /** Set when the start came from the place search. */
  placeName?: string;
}

/** The parameters of the next search. They outlive the screens that edit them. */
interface SearchDraftState {
  start: SearchStart | null;
  motifId: MotifId;
  /** The 64 points of the custom shape. Kept while a preset is selected. */
  customPoints: UnitPoint[] | null;
  /** The touches behind `customPoints`, as fractions of the canvas, for further editing. */
  customStrokes: UnitPoint[][];
  targetKm: number;
  mode: NetworkMode;
  setStart: (start: SearchStart) => void;
  setMotifId: (motifId: MotifId) => void;
  /** Stores a drawing and selects it. */
  setCustomShape: (customPoints: UnitPoint[], customStrokes: UnitPoint[][]) => void;
  /** Rounds `targetKm` to the step and clamps it to the supported range. */
  setTargetKm: (targetKm: number) => void;
  setMode: (mode: NetworkMode) => void;
}

export const useSearchDraftStore = create<SearchDraftState>()((set) => ({
  start: null,
  motifId: 'heart',
  customPoints: null,
  customStrokes: [],
  targetKm: 5,
  mode: 'roads_trails',
  setStart: (start) => set({ start }),
  setMotifId: (motifId) => set({ motifId }),
  setCustomShape: (customPoints, customStrokes) =>
    set({ motifId: 'custom', customPoints, customStrokes }),
  setTargetKm: (targetKm) => {
    const roundedKm = Math.round(targetKm / TARGET_STEP_KM) * TARGET_STEP_KM;
    set({ targetKm: Math.min(MAX_TARGET_KM, Math.max(MIN_TARGET_KM, roundedKm)) });
  },
  setMode: (mode) => set({ mode }),
}));
