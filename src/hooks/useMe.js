import { useState } from 'react';
import { useRuntime } from '../context/runtime.js';
import { isRefusal } from '../utils/failure.js';
import { useAction } from './useAction.js';
import { useRecord } from './useServerData.js';

/** Where the worker is seeking jobs. */
export const placeOf = (me) => ({ lat: me.currentLat, lng: me.currentLng });

export const useMeRecord = (options) => useRecord((queries) => queries.me(), options);

/** The signed-in worker. Screens behind the sign-in are drawn only once this is known. */
export const useMe = () => useMeRecord({ refetchOnMount: false }).data;

/** For a call that answers with the worker as they now stand. Matches follow at once. */
function useWorkerChange(change, options) {
  const { api, queryClient, queries, outdate } = useRuntime();
  async function perform(input) {
    const me = await change(api.account, input).catch((failure) => {
      // With no answer, the change may have been made all the same.
      if (!isRefusal(failure)) outdate(['me']);
      throw failure;
    });
    await queryClient.cancelQueries(queries.me());
    return queryClient.setQueryData(queries.me().queryKey, me);
  }
  return useAction(perform, { refreshes: ['matched'], ...options });
}

export const useOnlineSwitch = (options) =>
  useWorkerChange((account, online) => account.setOnline(online), options);

export const useLocationChange = (options) =>
  useWorkerChange((account, area) => account.setLocation(area), options);

export const usePreferenceChange = () =>
  useWorkerChange((account, preferences) => account.setPreferences(preferences));

/** Runs with the sign-in code that allows the change. */
export const usePayoutAccountChange = (typed) =>
  useWorkerChange((account, code) => account.setPayoutAccount({ ...typed, code }));

export const useRestore = () => useWorkerChange((account) => account.restore(), { refreshes: ['myJobs'] });

/** A change that sends photos, and tells how far it has got. */
function useUpload(upload, options) {
  const { photos } = useRuntime().device;
  const [progress, setProgress] = useState(0);
  const action = useWorkerChange((account, input) => {
    setProgress(0);
    return upload({ account, photos, setProgress }, input);
  }, options);
  return { ...action, progress };
}

export const useProfileSave = (options) =>
  useUpload(async ({ account, photos, setProgress }, { newPhoto, ...profile }) => {
    if (newPhoto) await account.savePhoto(await photos.formPart(newPhoto), setProgress);
    return account.saveProfile(profile);
  }, options);

export const useKycSubmission = (options) =>
  useUpload(
    async ({ account, photos, setProgress }, { front, selfie, cover, ...fields }) => {
      const files = { front: await photos.formPart(front), selfie: await photos.formPart(selfie) };
      return account.submitKyc({ ...fields, cover: JSON.stringify(cover), ...files }, setProgress);
    },
    { refreshes: ['me'], ...options },
  );
