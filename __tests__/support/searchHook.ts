import { io } from 'socket.io-client';

import { useSearch } from '../../src/hooks/useSearch';
import { advanceTime } from './planner';
import { renderHookWithProviders } from './renderWithProviders';

export async function startSearch() {
  const search = await renderHookWithProviders(useSearch);
  await advanceTime(0);
  return search;
}

/** Returns the latest socket. The test file mocks `socket.io-client`. */
export function getSocket() {
  return jest.mocked(io).mock.results.at(-1)?.value;
}
