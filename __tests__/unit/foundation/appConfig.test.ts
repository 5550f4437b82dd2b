import getAppConfig from '../../../app.config';
import appJson from '../../../app.json';
import phoneAppJson from '../../../dev/phone/app.json';
import packageJson from '../../../package.json';

const config = appJson.expo;
const PRODUCTION_VARIABLES = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.public',
};

function getConfigWith(variables) {
  jest.replaceProperty(process, 'env', variables);
  return getAppConfig({ config });
}

afterEach(() => jest.restoreAllMocks());

test('a development build needs no variables', () => {
  expect(getConfigWith({ EAS_BUILD_PROFILE: 'development' })).toBe(config);
});

test('a production build accepts an HTTPS address and a public token', () => {
  expect(getConfigWith(PRODUCTION_VARIABLES)).toBe(config);
});

test.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
  ['EXPO_PUBLIC_MAPBOX_TOKEN', 'sk.secret'],
])('a production build refuses %s=%s', (name, value) => {
  expect(() => getConfigWith({ ...PRODUCTION_VARIABLES, [name]: value })).toThrow(name);
});

test('the app and its phone entry have the version of the package', () => {
  expect([config.version, phoneAppJson.expo.version]).toEqual([
    packageJson.version,
    packageJson.version,
  ]);
});
