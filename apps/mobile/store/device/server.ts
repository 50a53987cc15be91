import { assessmentSchema, type Assessment, type AssessmentInput } from '@footprint/core/contract/assessments';
import {
  changesSchema,
  editBatchReplySchema,
  SERVER_TIME_HEADER,
  type Changes,
  type EditOutcome,
} from '@footprint/core/contract/sync';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import * as z from 'zod/mini';
import type { ServerClock } from '../../lib/clock';
import { RequestError } from '../../lib/requestError';
import type { LocalEdit } from './records';

/** The calls that syncing makes. Every reply is checked against the contract, and sets the clock. */
export class Server {
  /** Once set, nothing more is sent or believed: the next user's token must never carry this user's edits. */
  closed = false;

  constructor(
    private readonly http: AxiosInstance,
    private readonly clock: ServerClock,
    private readonly onClockSet: () => void,
  ) {}

  list(): Promise<Assessment[]> {
    return this.call(z.array(assessmentSchema), { url: '/assessments' });
  }

  changes(id: string, since: number): Promise<Changes> {
    return this.call(changesSchema, { url: `/assessments/${id}/changes`, params: { since } });
  }

  putStepOne(id: string, data: AssessmentInput): Promise<Assessment> {
    return this.call(assessmentSchema, { method: 'put', url: `/assessments/${id}`, data });
  }

  async postEdits(id: string, edits: LocalEdit[]): Promise<EditOutcome[]> {
    const request = { method: 'post', url: `/assessments/${id}/edits`, data: { edits } };
    return (await this.call(editBatchReplySchema, request)).outcomes;
  }

  async finalize(id: string, revision: number): Promise<void> {
    await this.call(assessmentSchema, { method: 'post', url: `/assessments/${id}/finalize`, data: { revision } });
  }

  async reopen(id: string): Promise<void> {
    await this.call(assessmentSchema, { method: 'post', url: `/assessments/${id}/reopen` });
  }

  async remove(id: string): Promise<void> {
    await this.call(z.unknown(), { method: 'delete', url: `/assessments/${id}` });
  }

  private async call<T>(schema: z.ZodMiniType<T>, request: AxiosRequestConfig): Promise<T> {
    this.assertOpen();
    const askedAtMs = this.clock.deviceMs();
    const { data, headers } = await this.http.request(request).finally(() => this.assertOpen());
    const reply = schema.safeParse(data);
    if (!reply.success) throw new RequestError('server_error');
    this.clock.learn(headers[SERVER_TIME_HEADER], askedAtMs);
    this.onClockSet();
    return reply.data;
  }

  private assertOpen(): void {
    if (this.closed) throw new RequestError('unauthenticated');
  }
}
