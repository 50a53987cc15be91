import type { Exporters } from './reportFiles';

let loading: Promise<Exporters> | undefined;

/** xlsx is too heavy for the first screen, so the exports load apart from the app. A failed load is tried afresh. */
export const loadExporters = (): Promise<Exporters> =>
  (loading ??= import('./reportFiles')
    .then(({ createExporters }) => createExporters())
    .catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
