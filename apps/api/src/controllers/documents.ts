import { documentSchema, scanRequestSchema, scanSchema, uploadFieldsSchema } from '@footprint/core/contract/documents';
import { labelField } from '@footprint/core/contract/fields';
import { Refusal } from '../refusal';
import { readDocument, scanDocument, storeDocument } from '../services/documents';
import { controller } from './controller';
import { byId } from './params';

export const upload = controller(
  {
    summary: 'Store a photo or PDF; repeating it with the same id is harmless',
    body: uploadFieldsSchema,
    reply: documentSchema,
  },
  ({ backend, actor, body, file }) => {
    if (!file) throw new Refusal('required', { field: 'file' });
    const name = body.name ?? labelField.safeParse(file.originalname).data;
    return storeDocument(backend, actor, { ...body, name }, file.buffer);
  },
);

export const download = controller(
  { summary: 'The stored file', params: byId, reply: 'file' },
  ({ backend, actor, params }) => readDocument(backend, actor, params.id),
);

export const scan = controller(
  { summary: 'Propose a quantity, unit and date from a document', body: scanRequestSchema, reply: scanSchema },
  ({ backend, actor, body }) => scanDocument(backend, actor, body),
);
