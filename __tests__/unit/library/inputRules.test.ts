import openApi from '../../../server/openapi.json';
import { extractCodeDigits, isValidEmail } from '../../../src/services/auth/signInRules';
import {
  countNameCharacters,
  findRouteNameError,
  MAX_NAME_LENGTH,
} from '../../../src/services/savedRoutes/routeName';
import { MAX_ROUTE_COUNT } from '../../../src/services/savedRoutes/savedRoute';

describe('route names', () => {
  test.each([
    ['  Herz\u00a0', 4],
    ['🏃', 1],
    ['❤️', 2],
    ['e\u0301', 2],
    ['東京', 2],
  ])('%j counts as %i characters', (name, expectedCount) => {
    expect(countNameCharacters(name)).toBe(expectedCount);
  });

  test.each([
    ['an empty name', '', 'blank'],
    ['white space alone', ' \u3000\n', 'blank'],
    ['61 letters', 'a'.repeat(61), 'tooLong'],
    ['a tab inside the name', 'a\tb', 'forbiddenCharacter'],
    ['half of an emoji', 'a\ud83c', 'forbiddenCharacter'],
  ])('refuses %s', (_description, name, expectedError) => {
    expect(findRouteNameError(name)).toBe(expectedError);
  });

  test.each([
    ['60 emoji', '🏃'.repeat(60)],
    ['60 letters between spaces', ` ${'a'.repeat(60)} `],
    ['a pasted line with its line end', 'Herz\r\n'],
    ['markup', '<b>&"Herz"/../❤️'],
    ['an emoji joined by U+200D', '🏃‍♀️'],
  ])('accepts %s', (_description, name) => {
    expect(findRouteNameError(name)).toBeNull();
  });
});

describe('the OpenAPI description', () => {
  const nameSchema = openApi.components.schemas.NewRoute.properties.name;

  test('has the same maximum name length', () => {
    expect(nameSchema.maxLength).toBe(MAX_NAME_LENGTH);
  });

  test('forbids the same characters in a name', () => {
    const pattern = new RegExp(nameSchema.pattern);
    const names = Array.from({ length: 0x10000 }, (_, code) => `a${String.fromCharCode(code)}a`);
    const disputedNames = names
      .filter((name) => name.isWellFormed())
      .filter((name) => pattern.test(name) !== (findRouteNameError(name) === null));
    expect(disputedNames).toEqual([]);
  });

  test('has the same route limit', () => {
    expect(openApi.paths['/routes'].post['x-max-route-count']).toBe(MAX_ROUTE_COUNT);
  });
});

describe('sign-in input', () => {
  test.each([' Anna@Example.COM ', 'anna+run@mail.example.com', 'anna@müller.at'])(
    'accepts the address %j',
    (email) => expect(isValidEmail(email)).toBe(true),
  );

  test.each(['', 'anna', 'anna@example', 'anna@example..com', 'an na@example.com', 'a@b@c.de'])(
    'refuses the address %j',
    (email) => expect(isValidEmail(email)).toBe(false),
  );

  test.each(['012 345', '012-345\n', 'Code: 012345, valid for 10 minutes'])(
    'reads the code from %j',
    (text) => expect(extractCodeDigits(text)).toBe('012345'),
  );
});
