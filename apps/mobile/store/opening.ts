import { findCatalog } from '@footprint/core/catalog/catalog';
import type { ErrorCode } from '@footprint/core/i18n/errors';
import { useCallback, useEffect, useState } from 'react';
import { errorCodeOf } from '@/lib/requestError';
import { useSync } from './sync';

export type Opening = { state: 'open' | 'loading' } | { state: 'failed'; code: ErrorCode; retry: () => void };

/** Fetches an assessment, and keeps it pulled for as long as the component is mounted. */
export const useOpening = (id: string): Opening => {
  const running = useSync((state) => state.running);
  const open = useSync(({ inventories }) => inventories[id] !== undefined);
  const factorVersion = useSync(({ assessments }) => assessments.find((item) => item.id === id)?.factorVersion);
  // Once a pull has succeeded, an assessment that is still not here does not exist.
  const [outcome, setOutcome] = useState<{ id: string; code: ErrorCode } | null>(null);

  const pull = useCallback((): void => {
    setOutcome(null);
    running?.device.pull(id).then(
      () => setOutcome({ id, code: 'not_found' }),
      (error: unknown) => setOutcome({ id, code: errorCodeOf(error) }),
    );
  }, [running, id]);

  useEffect(() => {
    pull();
    return running?.scheduler.watch(id);
  }, [running, id, pull]);

  if (open) return { state: 'open' };
  if (!running || outcome?.id !== id) return { state: 'loading' };
  const outdated = factorVersion !== undefined && !findCatalog(factorVersion);
  return { state: 'failed', code: outdated ? 'catalog_unknown' : outcome.code, retry: pull };
};
