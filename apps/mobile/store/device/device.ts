import type { Inventory } from '@footprint/core/contract/assessments';
import type { AxiosInstance } from 'axios';
import * as z from 'zod/mini';
import { ServerClock } from '../../lib/clock';
import { errorCodeOf, RequestError } from '../../lib/requestError';
import type { Storage } from '../../lib/storage';
import { Disk, parseRow } from './disk';
import { Editor } from './editor';
import { Exchange } from './exchange';
import { sameFigures } from './reviewed';
import { Server } from './server';
import type { Member } from './view';
import { Workspace, type Snapshot } from './workspace';

type DeviceParts = {
  storage: Storage;
  http: AxiosInstance;
  /** The device's own clock, however wrong. */
  nowMs: () => number;
  newId: () => string;
  member: Member;
  onChange?: (snapshot: Snapshot) => void;
};

const CLOCK_ROW = 'clock';
const CLOCK_DRIFT_MS = 1000;

/** One user's assessments on one device, and their exchange with the server. It keeps no timer: see `Scheduler`. */
export class Device {
  readonly workspace: Workspace;
  readonly editor: Editor;
  readonly disk: Disk;

  private readonly clock: ServerClock;
  private readonly server: Server;
  private readonly exchange: Exchange;
  private savedOffsetMs = 0;
  private lastCall: Promise<unknown> = Promise.resolve();

  private constructor({ storage, http, nowMs, newId, member, onChange }: DeviceParts) {
    // Keys sort in the order of making, and the random part keeps two tabs apart.
    const run = `${nowMs().toString(36)}-${newId().slice(-8)}`;
    let count = 0;
    const newKey = (): string => `${run}-${(count++).toString(36).padStart(6, '0')}`;
    this.disk = new Disk(storage, member.user.id);
    this.clock = new ServerClock(nowMs);
    this.server = new Server(http, this.clock, () => this.saveClock());
    this.workspace = new Workspace(this.disk, newKey, member, (snapshot) => this.server.closed || onChange?.(snapshot));
    this.editor = new Editor(this.workspace, this.clock, newId, newKey);
    this.exchange = new Exchange(this.workspace, this.server, this.clock, newKey);
  }

  /** Reads the disk, and needs no server. */
  static async open(parts: DeviceParts): Promise<Device> {
    const device = new Device(parts);
    const offsetMs = parseRow(z.number(), (await device.disk.read(CLOCK_ROW)).get(CLOCK_ROW)) ?? 0;
    device.clock.offsetMs = device.savedOffsetMs = offsetMs;
    await device.workspace.load();
    device.setMember(parts.member);
    return device;
  }

  close(): void {
    this.server.closed = true;
  }

  /** Whatever belongs to an organization that the user is no longer in leaves the device. */
  setMember(member: Member): void {
    for (const [id, { assessment }] of this.workspace.views) {
      if (assessment && assessment.orgId !== member.organization?.id) this.exchange.drop(id, 'not_found');
    }
    this.workspace.member = member;
    this.workspace.compare();
  }

  /** Sends what is queued. A server error about one assessment holds up no other. */
  async push(): Promise<void> {
    const { outbox } = this.workspace;
    outbox.retryFailedWrites();
    let failure: unknown;
    for (const id of new Set(outbox.unsent().map(({ assessmentId }) => assessmentId))) {
      try {
        await this.pushOne(id);
      } catch (error) {
        if (errorCodeOf(error) !== 'server_error') throw error;
        failure = error;
      }
    }
    if (failure) throw failure;
  }

  pull(id: string): Promise<void> {
    return this.inTurn(async () => {
      // The server has yet to hear of one that was made here, and its 404 would read as a deletion.
      const view = this.workspace.views.get(id);
      if (view?.replica.assessment || !view?.assessment) await this.exchange.pull(id);
    });
  }

  /** Brings the list up to date, then what is worth having offline: drafts, what they are compared with, and the latest. */
  async refresh(): Promise<void> {
    const behind = await this.inTurn(() => this.exchange.list());
    const { assessments, inventories } = this.workspace.snapshot;
    const drafts = assessments.filter(({ status }) => status === 'draft');
    const latestFinalized = assessments.find(({ status }) => status !== 'draft');
    const wanted = [...drafts, latestFinalized, ...drafts.flatMap((draft) => this.workspace.earlierThan(draft))];
    for (const id of behind) {
      if (inventories[id] || wanted.some((assessment) => assessment?.id === id)) await this.pull(id);
    }
  }

  /** Locks exactly what the owner reviewed, or fails with `revision_changed`. */
  async finalize(reviewed: Inventory): Promise<void> {
    const { id } = reviewed.assessment;
    await this.pushOne(id);
    await this.inTurn(async () => {
      await this.exchange.pull(id);
      const view = this.workspace.views.get(id);
      if (!view?.inventory) throw new RequestError('not_found');
      if (this.workspace.outbox.unsent(id).length > 0 || !sameFigures(reviewed, view.replica)) {
        throw new RequestError('revision_changed');
      }
      // If it is locked already, an earlier try got through and only its answer was lost.
      if (!view.replica.final) await this.thenPull(id, this.server.finalize(id, view.inventory.assessment.revision));
    });
  }

  reopen(id: string): Promise<void> {
    return this.inTurn(() => this.thenPull(id, this.server.reopen(id)));
  }

  deleteAssessment(id: string): Promise<void> {
    return this.inTurn(async () => {
      await this.server.remove(id).catch((error: unknown) => {
        if (errorCodeOf(error) !== 'not_found') throw error;
      });
      this.exchange.drop(id, null);
    });
  }

  /** Sends the edits that are queued now. Those typed meanwhile wait for the next push, so typing makes few calls. */
  private async pushOne(id: string): Promise<void> {
    const { outbox } = this.workspace;
    const due = new Set(outbox.unsent(id).map(({ edit, madeAtMs }) => `${edit.id} ${madeAtMs}`));
    while (outbox.unsent(id).some(({ edit, madeAtMs }) => due.has(`${edit.id} ${madeAtMs}`))) {
      await this.inTurn(() => this.exchange.sendNext(id));
    }
  }

  private async thenPull(id: string, change: Promise<void>): Promise<void> {
    await change.catch(async (error: unknown) => {
      if (error instanceof RequestError && error.status) await this.exchange.pull(id);
      throw error;
    });
    await this.exchange.pull(id);
  }

  /** One call at a time, so that no answer is older than the one before it. */
  private inTurn<T>(call: () => Promise<T>): Promise<T> {
    const result = this.lastCall.then(call);
    this.lastCall = result.catch(() => {});
    return result;
  }

  private saveClock(): void {
    if (Math.abs(this.clock.offsetMs - this.savedOffsetMs) < CLOCK_DRIFT_MS) return;
    this.savedOffsetMs = this.clock.offsetMs;
    void this.disk.write([[CLOCK_ROW, String(this.savedOffsetMs)]]);
  }
}
