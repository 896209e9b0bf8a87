import { hasEnded } from '../../rules/jobSteps.js';
import { rowsOf } from '../api/queries.js';
import { useRuntime } from '../context/runtime.js';
import { Failure } from '../utils/failure.js';
import { useAction } from './useAction.js';
import { useFreshFix, useLocationDemand } from './usePermissions.js';
import { usePages, useRecord } from './useServerData.js';

const RECENT_JOBS = 20;

export const useMyJobs = (tab) => usePages((queries) => queries.myJobs(tab));

export const useJob = (jobId) => useRecord((queries) => queries.job(jobId));

/** The worker's latest jobs, led by the one with `firstId`, however old that is. */
export function useRecentJobs(firstId) {
  const first = useRecord((queries) => queries.job(firstId), { enabled: Boolean(firstId) }).data;
  const jobs = [
    first,
    ...useMyJobs('active').rows,
    ...useMyJobs('upcoming').rows,
    ...useMyJobs('history').rows,
  ].filter(Boolean);
  return jobs
    .filter((job, index) => jobs.findIndex(({ id }) => id === job.id) === index)
    .slice(0, RECENT_JOBS);
}

/** One of a job's steps. `prepare` makes the request's body from the tap's input. */
export function useJobStep(jobId, step, { prepare = (input) => input, ...options } = {}) {
  const { api, queryClient, queries } = useRuntime();
  async function take(input) {
    const job = await api.jobs.takeStep(jobId, step, await prepare(input));
    await queryClient.cancelQueries(queries.job(jobId));
    queryClient.setQueryData(queries.job(jobId).queryKey, job);
    // Tracking follows this list, and must start even if the signal drops before it is fetched again.
    queryClient.setQueryData(queries.myJobs('active').queryKey, (list) => {
      const others = rowsOf(list, 'jobs').filter(({ id }) => id !== jobId);
      return {
        pages: [{ jobs: hasEnded(job) ? others : [...others, job], nextCursor: null }],
        pageParams: [null],
      };
    });
  }
  return useAction(take, { refreshes: ['myJobs', 'job'], ...options });
}

export const useSettingOut = (jobId, options) =>
  useJobStep(jobId, 'en_route', { prepare: useLocationDemand(), ...options });

export function useArrival(jobId) {
  const { haptics } = useRuntime().device;
  const freshFix = useFreshFix();
  async function prepare() {
    const { lat, lng, mocked } = await freshFix();
    if (mocked) throw new Failure('location_mocked');
    return { lat, lng };
  }
  return useJobStep(jobId, 'arrived', { prepare, onDone: () => haptics.success() });
}

/** A step after which the worker has left: sharing stops at the tap, even with no signal. */
export function useLeavingStep(jobId, step, options) {
  const { tracker } = useRuntime();
  const action = useJobStep(jobId, step, options);
  function run(input) {
    tracker.stopFor(jobId);
    action.run(input);
  }
  return { ...action, run };
}

export function useCustomerRating(jobId, options) {
  const { api } = useRuntime();
  return useAction((review) => api.jobs.review(jobId, review), { refreshes: ['job', 'myJobs'], ...options });
}

export function useCustomerCall(jobId) {
  const { api, device } = useRuntime();
  return useAction(async () => device.dialler.call((await api.jobs.numberToCall(jobId)).number));
}
