import type { SearchJob, Suggestion } from '../../src/services/search/searchJob';

export function createSuggestion(overrides: Partial<Suggestion> = {}): Suggestion {
  return {
    id: 'suggestion-1',
    requestId: 'job-1',
    coordinates: [
      [15.43, 47.07],
      [15.44, 47.07],
      [15.44, 47.08],
      [15.43, 47.07],
    ],
    distanceKm: 5.2,
    deviationPct: 4.2,
    score: 87,
    uprightBearing: 90,
    source: 'prepared',
    startDistanceM: 350,
    turnCount: 31,
    stepsM: 0,
    tunnelM: 0,
    mainRoadM: 0,
    ...overrides,
  };
}

export function createJob(overrides: Partial<SearchJob> = {}): SearchJob {
  return {
    id: 'job-1',
    status: 'queued',
    statusText: 'Untranslated text',
    source: 'prepared',
    reason: null,
    maxDistanceKm: null,
    createdAt: '2020-01-01T00:00:00Z',
    suggestions: [],
    alternatives: [],
    ...overrides,
  };
}
