import { tsImport } from 'tsx/esm/api';

/** The built server, for the whole run. The app reads its address as it would in a real build. */
export default async () => {
  const { createStorage, spawnApi } = await tsImport('../../api/test/server.ts', import.meta.url);
  const storage = await createStorage();
  const { url, stop } = await spawnApi(storage.env);
  process.env.EXPO_PUBLIC_API_URL = url;
  globalThis.stopServer = () => stop().then(storage.remove);
};
