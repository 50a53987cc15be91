import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { vi } from 'vitest';
import { RequestError } from '../../apps/mobile/lib/requestError';
import { DAY_MS, deliver, kwh, noSignal, YEAR_2025, type Phone } from './devices';

/** A linear congruential generator, with the constants of Numerical Recipes. */
const randomFrom = (seed: number) => {
  let state = Math.imul(seed, 0x9e3779b1);
  return (below: number) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
};

/** An edit as its author made it. `mark` is what it wrote, and no other edit but a deletion writes the same. */
export type Made = { phone: Phone; target: string; mark: string; atMs: number; deviceMs: number };

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- any kind of record or edit body
export const markOf = (record: any): string => record?.quantity ?? record?.reason ?? record?.title ?? 'deleted';

const STEPS = 40;

/** One seed's story: three people edit one draft over a bad network. Time moves only when the story says so. */
export class Simulation {
  readonly made: Made[] = [];
  /** Every `target mark` that the server answered as standing, whether or not the answer arrived. */
  readonly stood = new Set<string>();
  readonly id = crypto.randomUUID();
  /** In every other story, people also reset their clocks while offline, so a device cannot know when it edited. */
  readonly clocksJump: boolean;
  finalizeTried = false;

  private readonly random: (below: number) => number;
  private readonly delayed: InternalAxiosRequestConfig[] = [];
  private crashing = false;

  constructor(
    seed: number,
    private readonly phones: [owner: Phone, ...members: Phone[]],
  ) {
    this.random = randomFrom(seed);
    this.clocksJump = seed % 2 === 0;
  }

  async run() {
    const [owner] = this.phones;
    owner.editor.saveAssessment(this.id, YEAR_2025);
    owner.editor.addEntries(this.id, [kwh('0.1'), kwh('0.2')]);
    await owner.device.push();
    for (const phone of this.phones) {
      await phone.device.pull(this.id);
      phone.link = this.badLink(phone);
    }
    for (let step = 0; step < STEPS; step++) await this.step(this.pick(this.phones));
    while (this.delayed.length > 0) await this.deliverLate();
    for (const phone of this.phones) phone.link = this.recorded;
    for (const phone of this.phones) await phone.device.push();
    for (const phone of this.phones) await phone.device.refresh();
  }

  private pick<T>(items: readonly T[]) {
    return items[this.random(items.length)]!;
  }

  private async step(phone: Phone) {
    const roll = this.random(100);
    try {
      if (roll < 48) this.edit(phone);
      else if (roll < 68) await phone.device.push();
      else if (roll < 78) await phone.device.pull(this.id);
      else if (roll < 80) await phone.device.refresh();
      else if (roll < 85) await phone.restart();
      else if (roll < 89) await this.crashWhileSending(phone);
      else if (roll < 93) await this.deliverLate();
      else if (roll < 96) await this.finalizeOrReopen();
      else if (this.clocksJump) phone.skewMs = this.pick([-DAY_MS, 0, DAY_MS]);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
    }
  }

  private edit(phone: Phone) {
    vi.setSystemTime(Date.now() + 1000);
    const { id } = this;
    const { entries, final } = phone.inventory(id);
    if (final) return;
    const mark = String(this.made.length + 1);
    const note = (target: string, wrote = mark) =>
      this.made.push({ phone, target, mark: wrote, atMs: Date.now(), deviceMs: Date.now() + phone.skewMs });
    const entryId = entries.length > 0 ? this.pick(entries).id : undefined;
    const roll = this.random(10);
    if (roll === 0 || !entryId) return note(phone.editor.addEntries(id, [kwh(mark)])[0]!);
    if (roll === 1) {
      phone.editor.deleteEntries(id, [entryId]);
      return note(entryId, 'deleted');
    }
    if (roll === 2) {
      phone.editor.saveAnswer(id, 'question', { value: 'no', reason: mark });
      return note('question');
    }
    if (roll === 3) {
      phone.editor.saveDecision(id, 'finding', { value: 'confirmed', reason: mark });
      return note('finding');
    }
    if (roll === 4 && phone === this.phones[0]) {
      phone.editor.saveAssessment(id, { ...YEAR_2025, title: mark });
      return note(id);
    }
    phone.type(id, entryId, mark);
    return note(entryId);
  }

  private async finalizeOrReopen() {
    const [owner] = this.phones;
    const inventory = owner.inventory(this.id);
    this.finalizeTried = true;
    await (inventory.final ? owner.device.reopen(this.id) : owner.device.finalize(inventory));
  }

  /** The app dies between two of the writes that follow a reply. */
  private async crashWhileSending(phone: Phone) {
    await phone.device.disk.idle();
    phone.storage.writesUntilCrash = this.random(5);
    this.crashing = true;
    await phone.device.push().finally(async () => {
      this.crashing = false;
      await phone.restart();
    });
  }

  private async deliverLate() {
    const [request] = this.delayed.splice(this.random(this.delayed.length), 1);
    if (request) await this.recorded(request).catch(() => {});
  }

  private readonly recorded: AxiosAdapter = async (request) => {
    const response = await deliver(request);
    const body = JSON.parse(response.data);
    const standing = body.outcomes?.map(({ stands }: { stands?: object }) => stands) ?? [body];
    for (const record of standing) this.stood.add(`${record?.id} ${markOf(record)}`);
    return response;
  };

  private badLink(phone: Phone): AxiosAdapter {
    return async (request) => {
      const roll = this.random(100);
      if (roll < 10) return noSignal(request);
      // A repeated request arrives now and again later. A delayed one arrives only later, after its sender gave up.
      if (roll < 35) this.delayed.push(request);
      if (roll < 22) throw new AxiosError('timeout', 'ECONNABORTED');
      const reply = this.recorded(request);
      await reply.catch(() => {});
      // People keep typing while a reply is on its way.
      if (this.random(4) === 0 && !this.crashing) this.edit(phone);
      return roll >= 88 ? noSignal(request) : reply;
    };
  }
}
