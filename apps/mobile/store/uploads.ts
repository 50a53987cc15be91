import { errorCodeField } from '@footprint/core/contract/fields';
import { errorTexts } from '@footprint/core/i18n/errors';
import { documentTexts } from '@footprint/core/i18n/scanning';
import { translators } from '@footprint/core/i18n/text';
import { useEffect } from 'react';
import * as z from 'zod/mini';
import { create, useStore } from 'zustand';
import { api } from '@/lib/api';
import { dropFile, dropFilesOf, formPartOf, keepFile, type DocumentFile } from '@/lib/documents/files';
import { newId } from '@/lib/ids';
import { network } from '@/lib/network';
import { isRefusal, RequestError } from '@/lib/requestError';
import type { Device } from './device/device';
import { parseRow } from './device/disk';
import { Scheduler } from './device/scheduler';
import { notify } from './feedback';
import { useLanguage } from './language';
import { running, useSync } from './sync';
import { registerUnsentWork } from './unsentWork';

const uploadSchema = z.object({
  /** The document's id, made here so that a retry cannot store a second copy. */
  id: z.string(),
  userId: z.string(),
  assessmentId: z.string(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  /** Why the server said no. The file then stays, unsent, until the user removes it. */
  refusal: z.nullable(errorCodeField),
});
type Upload = z.infer<typeof uploadSchema>;

const ROW = 'upload/';
const BASE_TIMEOUT_MS = 15_000;
/** A weak mobile signal. With a fixed timeout, a large PDF would never get through it. */
const SLOWEST_BYTES_PER_MS = 20;

/** The signed-in user's files that the server does not have yet, by id. */
export const useUploads = create<Record<string, Upload>>(() => ({}));

const sending = new Map<string, Promise<void>>();
let scheduler: Scheduler | undefined;

const isCurrent = (device: Device): boolean => useSync.getState().running?.device === device;

const record = (device: Device, upload: Upload): Promise<boolean> =>
  device.disk.write([[ROW + upload.id, JSON.stringify(upload)]]);

export const discardUpload = async (id: string): Promise<void> => {
  const { [id]: upload, ...others } = useUploads.getState();
  if (!upload) return;
  useUploads.setState(others, true);
  await running().device.disk.write([], [ROW + id]);
  await dropFile(upload);
};

/** Resolves to the document's id once the file is safe on the device. It needs no network. */
export const queueUpload = async (assessmentId: string, { name, mime, bytes }: DocumentFile): Promise<string> => {
  const { device } = running();
  const userId = device.workspace.member.user.id;
  const upload = { id: newId(), userId, assessmentId, name, mime, sizeBytes: bytes.length, refusal: null };
  await keepFile(upload, bytes);
  if (!(await record(device, upload)) || !isCurrent(device)) {
    await dropFile(upload);
    throw new Error('The upload could not be recorded');
  }
  useUploads.setState({ [upload.id]: upload });
  scheduler?.edited();
  return upload.id;
};

const post = async (device: Device, upload: Upload): Promise<void> => {
  const { id, assessmentId, name, mime, sizeBytes } = upload;
  const [file] = await Promise.all([formPartOf(upload, mime), device.push()]);
  // Whoever has signed in meanwhile must not send another user's file.
  if (!isCurrent(device)) throw new RequestError('unauthenticated');
  try {
    if (!file) throw new RequestError('file_empty', 422);
    const form = new FormData();
    for (const [field, value] of Object.entries({ id, assessmentId, name })) form.append(field, value);
    form.append('file', file);
    await api.post('/documents', form, { timeout: BASE_TIMEOUT_MS + Math.ceil(sizeBytes / SLOWEST_BYTES_PER_MS) });
  } catch (error) {
    if (isRefusal(error) && useUploads.getState()[id]) {
      const refused = { ...upload, refusal: error.code };
      useUploads.setState({ [id]: refused });
      await record(device, refused);
    }
    throw error;
  }
  // The device's copy goes only once the assessment lists the server's.
  await device.pull(assessmentId);
  await discardUpload(id);
};

/** Sends one file now, or joins the attempt that is under way. */
export const sendUpload = async (id: string): Promise<void> => {
  const upload = useUploads.getState()[id];
  if (!upload) return;
  const attempt = sending.get(id) ?? post(running().device, upload).finally(() => sending.delete(id));
  sending.set(id, attempt);
  return attempt;
};

const waiting = (): Upload[] => Object.values(useUploads.getState()).filter(({ refusal }) => !refusal);

const announceRefusal = async ({ id, name }: Upload, { code }: RequestError): Promise<void> => {
  // The assessment is gone, and with it any place to show the file.
  if (code === 'not_found') return discardUpload(id);
  const t = translators[useLanguage.getState().locale];
  notify(t(documentTexts.refused, { name, reason: t(errorTexts[code]) }), { tone: 'danger' });
};

/** One file's failure holds up no other. Failing at the end has the scheduler back off and return. */
const sendWaiting = async (): Promise<void> => {
  let failure: unknown;
  for (const upload of waiting()) {
    // A scan that is sending its own file shows any refusal itself.
    const watched = sending.has(upload.id);
    await sendUpload(upload.id).catch(async (error: unknown) => {
      if (!isRefusal(error)) failure = error;
      else if (!watched) await announceRefusal(upload, error);
    });
  }
  if (failure) throw failure;
};

/** For the root layout: loads the user's waiting files, and retries them with backoff for as long as she is signed in. */
export const useUploadQueue = (): void => {
  const device = useSync((state) => state.running?.device);
  const connected = useStore(network, (state) => state.connected);

  useEffect(() => {
    if (!device) return;
    const nothing = async (): Promise<void> => {};
    const own = (scheduler = new Scheduler({
      push: sendWaiting,
      pull: nothing,
      refresh: nothing,
      inForeground: () => false,
    }));
    void device.disk.read(ROW).then((rows) => {
      if (!isCurrent(device)) return;
      const uploads = [...rows.values()].flatMap((text) => parseRow(uploadSchema, text) ?? []);
      useUploads.setState(Object.fromEntries(uploads.map((upload) => [upload.id, upload])));
      own.wake();
    });
    return () => {
      own.stop();
      useUploads.setState({}, true);
    };
  }, [device]);

  useEffect(() => {
    if (connected) scheduler?.wake();
  }, [connected]);
};

// The rows go with the rest of the user's disk.
registerUnsentWork({ count: () => waiting().length, clear: dropFilesOf });
