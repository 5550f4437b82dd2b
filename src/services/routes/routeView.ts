import type { Coordinate } from '../../geometry/coordinates';
import type { MotifId, UnitPoint } from '../../geometry/motifs';

interface RouteLine {
  id: string;
  coordinates: Coordinate[];
  distanceKm: number;
  uprightBearing: number;
}

/** The search input that produced a route. */
export interface RouteRequest {
  motifId: MotifId;
  customPoints?: UnitPoint[] | null;
  targetKm: number;
  mode: 'roads' | 'roads_trails';
}

/** What the search reports about a suggestion. It is not stored with a saved route. */
export interface SuggestionDetails {
  score: number;
  startDistanceM: number;
  turnCount: number;
  stepsM: number;
  tunnelM: number;
  mainRoadM: number;
}

/** What Route detail shows, for a route of any origin. It holds every field of `POST /routes`. */
export interface RouteView extends RouteLine, Required<RouteRequest> {
  kind: 'suggestion' | 'example' | 'saved';
  /** Null for a suggestion, which has no name until it is saved. */
  name: string | null;
  deviationPct: number;
  details: SuggestionDetails | null;
}

function createRouteView(
  kind: RouteView['kind'],
  line: RouteLine,
  request: RouteRequest,
): RouteView {
  const { id, coordinates, distanceKm, uprightBearing } = line;
  const { motifId, customPoints, targetKm, mode } = request;
  return {
    kind,
    id,
    name: null,
    motifId,
    customPoints: motifId === 'custom' ? (customPoints ?? null) : null,
    coordinates,
    distanceKm,
    targetKm,
    mode,
    uprightBearing,
    deviationPct: (Math.abs(distanceKm - targetKm) / targetKm) * 100,
    details: null,
  };
}

/** For an alternative, `request` has the alternative's `motifId` and `targetKm`. */
export function createSuggestionView(
  suggestion: RouteLine & SuggestionDetails & { deviationPct: number },
  request: RouteRequest,
): RouteView {
  const { deviationPct, score, startDistanceM, turnCount, stepsM, tunnelM, mainRoadM } = suggestion;
  return {
    ...createRouteView('suggestion', suggestion, request),
    deviationPct,
    details: { score, startDistanceM, turnCount, stepsM, tunnelM, mainRoadM },
  };
}

export function createExampleView(example: RouteLine & RouteRequest & { name: string }): RouteView {
  return { ...createRouteView('example', example, example), name: example.name };
}

export function createSavedRouteView(
  savedRoute: RouteLine & RouteRequest & { name: string },
): RouteView {
  return { ...createRouteView('saved', savedRoute, savedRoute), name: savedRoute.name };
}
