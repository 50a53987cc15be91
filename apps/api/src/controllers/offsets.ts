import { localeField } from '@footprint/core/contract/accounts';
import {
  certificateKindField,
  certificateSchema,
  offsetQuoteSchema,
  orderInputSchema,
  orderSchema,
  paymentInputSchema,
} from '@footprint/core/contract/offsets';
import * as z from 'zod/mini';
import { readCertificate, readCertificateFile } from '../services/certificates';
import { cancelOrder, placeOrder, readOrder, readQuote } from '../services/orders';
import { payOrder } from '../services/payments';
import { controller } from './controller';
import { byId } from './params';

export const quote = controller(
  { summary: 'The price, and the pending or paid order', params: byId, reply: offsetQuoteSchema },
  ({ backend, actor, params }) => readQuote(backend, actor, params.id),
);

export const order = controller(
  {
    summary: 'Order credits; repeating it returns the pending order (owner)',
    body: orderInputSchema,
    reply: orderSchema,
  },
  ({ backend, actor, body }) => placeOrder(backend, actor, body),
);

export const show = controller(
  { summary: 'One order', params: byId, reply: orderSchema },
  ({ backend, actor, params }) => readOrder(backend, actor, params.id),
);

export const pay = controller(
  {
    summary: 'Pay, and answer once the order has settled (owner)',
    params: byId,
    body: paymentInputSchema,
    reply: orderSchema,
  },
  ({ backend, actor, params, body }) => payOrder(backend, actor, params.id, body.paymentToken),
);

export const cancel = controller(
  { summary: 'Fail an order that is not being paid (owner)', params: byId, reply: orderSchema },
  ({ backend, actor, params }) => cancelOrder(backend, actor, params.id),
);

export const certificate = controller(
  { summary: 'The certificate of a paid order', params: byId, reply: certificateSchema },
  ({ backend, actor, params }) => readCertificate(backend, actor, params.id),
);

export const certificateFile = controller(
  {
    summary: 'One of a certificate’s PDFs; a Partial order has no declaration',
    params: z.extend(byId, { kind: certificateKindField }),
    query: z.object({ locale: z.optional(localeField) }),
    reply: 'file',
  },
  ({ backend, actor, params, query }) => readCertificateFile(backend, actor, { ...params, ...query }),
);
