import type { ConfigContext } from 'expo/config';

/** Expo compiles these variables into the bundle, where a wrong value cannot be corrected. */
const REQUIRED_PREFIXES = {
  EXPO_PUBLIC_API_URL: 'https://',
  // A secret token (`sk.`) must never ship in an app.
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.',
};

/** Returns app.json unchanged, after checking the variables of a preview or production build. */
export default function getAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const profile = process.env.EAS_BUILD_PROFILE;
  if (profile === undefined || profile === 'development') return config;

  for (const [name, prefix] of Object.entries(REQUIRED_PREFIXES)) {
    if (!process.env[name]?.startsWith(prefix)) {
      throw new Error(`${name} must start with "${prefix}" for the ${profile} build profile`);
    }
  }
  return config;
}
