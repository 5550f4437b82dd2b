import { io } from 'socket.io-client';

import type { SearchJob } from './searchJob';

/**
 * Calls `onJob` with the job on connecting and after each change of its status. A blocked or
 * refused socket is no error, since the caller polls too. Returns the function that disconnects.
 */
export function subscribeToJob(
  apiUrl: string,
  jobId: string,
  onJob: (job: SearchJob) => void,
): () => void {
  // Long polling would need sticky sessions between the API's processes.
  const socket = io(apiUrl, { transports: ['websocket'], auth: { jobId }, forceNew: true });
  socket.on('job', onJob);
  return () => void socket.disconnect();
}
