import { scanSchema, type Scan } from '@footprint/core/contract/documents';
import { api } from '@/lib/api';
import { keptBytes } from '@/lib/documents/files';
import { sendUpload, useUploads } from './uploads';

/** A proposal only: no entry changes. */
export const scanDocument = async (documentId: string, factorId: string): Promise<Scan> => {
  await sendUpload(documentId);
  return scanSchema.parse((await api.post('/ai/ocr', { documentId, factorId })).data);
};

/** From the device while it waits to upload, and from the server after that. */
export const documentBytes = async (id: string): Promise<Uint8Array> => {
  const upload = useUploads.getState()[id];
  const kept = upload && (await keptBytes(upload));
  return kept ?? new Uint8Array((await api.get<ArrayBuffer>(`/documents/${id}`, { responseType: 'arraybuffer' })).data);
};
