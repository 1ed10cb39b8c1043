import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { resumeStalledJobs, runJob } from './runJob';

const JOB_TIMEOUT_SECONDS = 540;
const STALL_THRESHOLD_MS = 10 * 60 * 1000;

export const runCreatedJob = onDocumentCreated(
  { document: 'jobs/{jobId}', retry: true, timeoutSeconds: JOB_TIMEOUT_SECONDS },
  event => runJob(event.params.jobId),
);

/** Covers a job whose trigger ran out of retries. */
export const resumeJobs = onSchedule(
  { schedule: 'every 30 minutes', timeoutSeconds: JOB_TIMEOUT_SECONDS },
  () => resumeStalledJobs(Date.now() - STALL_THRESHOLD_MS),
);
