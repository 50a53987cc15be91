import {
  certificateSchema,
  offsetQuoteSchema,
  orderSchema,
  type Certificate,
  type CertificateKind,
  type OffsetOrder,
  type OffsetQuote,
  type OrderInput,
} from '@footprint/core/contract/offsets';
import type { Locale } from '@footprint/core/i18n/text';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/lib/api';
import { pullAssessment, useInventory } from './inventory';

const quoteKey = (assessmentId: string): string[] => ['offset', assessmentId];

/** The price and the live order. Asked for again when the status changes, as it does when an order lapses. */
export const useQuote = (assessmentId: string): UseQueryResult<OffsetQuote> => {
  const status = useInventory(assessmentId, ({ assessment }) => assessment.status);
  return useQuery({
    queryKey: [...quoteKey(assessmentId), status],
    queryFn: async () => offsetQuoteSchema.parse((await api.get(`/assessments/${assessmentId}/offset`)).data),
    placeholderData: (previous) => previous,
  });
};

export const useCertificate = (assessmentId: string): UseQueryResult<Certificate> =>
  useQuery({
    queryKey: ['certificate', assessmentId],
    queryFn: async () => certificateSchema.parse((await api.get(`/assessments/${assessmentId}/certificate`)).data),
  });

type OrderStep =
  | { step: 'place'; input: Omit<OrderInput, 'assessmentId'> }
  | { step: 'pay'; orderId: string; paymentToken: string }
  | { step: 'cancel'; orderId: string };

const send = (assessmentId: string, request: OrderStep): Promise<{ data: unknown }> => {
  if (request.step === 'place') return api.post('/offsets', { assessmentId, ...request.input });
  if (request.step === 'cancel') return api.post(`/offsets/${request.orderId}/cancel`);
  return api.post(`/offsets/${request.orderId}/pay`, { paymentToken: request.paymentToken });
};

export type OrderSteps = UseMutationResult<OffsetOrder, Error, OrderStep>;

export const useOrderSteps = (assessmentId: string): OrderSteps => {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async (request: OrderStep) => orderSchema.parse((await send(assessmentId, request)).data),
    // After a failure too: the server may have acted, and only its answer been lost.
    onSettled: async () => {
      await Promise.allSettled([
        pullAssessment(assessmentId),
        client.invalidateQueries({ queryKey: quoteKey(assessmentId) }),
      ]);
    },
  });
};

export const fetchCertificateFile = async (id: string, kind: CertificateKind, locale: Locale): Promise<Uint8Array> => {
  const request = { params: { locale }, responseType: 'arraybuffer' } as const;
  return new Uint8Array((await api.get<ArrayBuffer>(`/certificates/${id}/files/${kind}`, request)).data);
};
