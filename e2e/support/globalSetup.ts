import { startApiServer } from './apiServer';
import { startPreviewServer } from './previewServer';

const STARTERS_BY_VARIABLE = {
  E2E_API_URL: startApiServer,
  E2E_PREVIEW_URL: startPreviewServer,
};

/** Starts each server whose address is not already set, and hands the address to the tests. */
export default async function startServers() {
  const stopCallbacks: (() => Promise<void>)[] = [];
  const stopServers = () => Promise.all(stopCallbacks.map((stop) => stop()));

  const outcomes = await Promise.allSettled(
    Object.entries(STARTERS_BY_VARIABLE).map(async ([variable, startServer]) => {
      if (process.env[variable]) return;
      const { url, stop } = await startServer();
      process.env[variable] = url;
      stopCallbacks.push(stop);
    }),
  );

  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) {
    await stopServers();
    throw failure.reason;
  }
  return stopServers;
}
