import { getSuggestionMarks } from '../../../src/services/search/suggestionMarks';
import { createSuggestion } from '../../support/searchJobs';

function getAllMarks(...overrides: Parameters<typeof createSuggestion>[0][]) {
  const suggestions = overrides.map((fields) => createSuggestion(fields));
  return suggestions.map((suggestion) => getSuggestionMarks(suggestion, suggestions));
}

it('marks the first of several as the best match', () => {
  expect(getAllMarks({}, {})).toEqual([['bestMatch'], []]);
});

it('marks only the nearest start as closest', () => {
  expect(getAllMarks({}, { startDistanceM: 200 }, { startDistanceM: 40 }).slice(1)).toEqual([
    [],
    ['closest'],
  ]);
});

it.each([
  [300, ['closest']],
  [301, []],
])('gives the nearest start at %i m the marks %j', (startDistanceM, expectedMarks) => {
  expect(getAllMarks({}, { startDistanceM })[1]).toEqual(expectedMarks);
});

it.each([
  [0, ['upright']],
  [20, ['upright']],
  [21, []],
  [180, []],
  [339, []],
  [340, ['upright']],
])('gives a bearing of %i degrees the marks %j', (uprightBearing, expectedMarks) => {
  expect(getAllMarks({}, { uprightBearing })[1]).toEqual(expectedMarks);
});

it('does not rank a single suggestion', () => {
  expect(getAllMarks({ startDistanceM: 10 })).toEqual([[]]);
});
