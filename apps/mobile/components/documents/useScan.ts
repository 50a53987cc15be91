import type { Scan } from '@footprint/core/contract/documents';
import type { ErrorCode } from '@footprint/core/i18n/errors';
import { useMutation } from '@tanstack/react-query';
import { errorCodeOf, RequestError } from '@/lib/requestError';
import { scanDocument } from '@/store/documents';

/** For uploading and reading together. The upload carries on afterwards. */
const PATIENCE_MS = 20_000;

const inTime = <T>(work: Promise<T>): Promise<T> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new RequestError('timeout')), PATIENCE_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export type Reading = { scan: Scan | undefined; pending: boolean; failure: ErrorCode | null };

export const useScan = (factorId: string): Reading & { read: (documentId: string) => void } => {
  const { mutate, data, isPending, error } = useMutation({
    mutationFn: (documentId: string) => inTime(scanDocument(documentId, factorId)),
  });
  return { read: mutate, scan: data, pending: isPending, failure: error && errorCodeOf(error) };
};
