import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs an Expo CLI command without prompts or network access. */
export function runExpo(commandArguments: string[], projectDirectory = PROJECT_ROOT): void {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
