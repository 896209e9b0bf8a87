import { useRuntime } from '../context/runtime.js';
import { useAction } from './useAction.js';

export function useDataDownload() {
  const { api, device } = useRuntime();
  return useAction(async () => {
    const json = JSON.stringify(await api.account.allData(), null, 2);
    await device.documents.shareJson({ json, fileName: 'kaampaas-my-data' });
  });
}

export function useDeletion() {
  const { api, signIn, session } = useRuntime();
  return useAction(async (confirmation) => {
    const { purgeAt } = await api.account.requestDeletion(confirmation);
    session.set({ purgeAt });
    await signIn.end();
  });
}
