import type { ApiSchemas } from '../api/types';

export type SearchRequest = ApiSchemas['SearchRequest'] & { id: string };
export type SearchJob = ApiSchemas['SearchJob'];
export type Suggestion = SearchJob['suggestions'][number];
export type Alternative = SearchJob['alternatives'][number];

const ACTIVE_STATUSES: readonly SearchJob['status'][] = ['queued', 'preparing', 'searching'];

export function isJobActive(job: SearchJob): boolean {
  return ACTIVE_STATUSES.includes(job.status);
}

/** Whether `job` is further along than `knownJob`. Nothing follows a final status. */
export function isJobAhead(job: SearchJob, knownJob: SearchJob): boolean {
  if (!isJobActive(knownJob)) return false;
  return (
    !isJobActive(job) ||
    ACTIVE_STATUSES.indexOf(job.status) > ACTIVE_STATUSES.indexOf(knownJob.status)
  );
}
