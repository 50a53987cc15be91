import { parseRow, type Disk, type Row } from './disk';
import { queuedSchema, targetOf, type NotKept, type Queued } from './records';

const FOLDER = 'edit/';

export type DiskState = 'saving' | 'onDevice' | 'failed';

type Slot = {
  queued: Queued;
  state: DiskState;
  /** Rows of earlier edits to the same target, which stay until this one is on the disk. */
  earlierRows: string[];
};

const rowOf = (queued: Queued): Row => [FOLDER + queued.key, JSON.stringify(queued)];
const slotKey = (assessmentId: string, target: string): string => `${assessmentId}/${target}`;
const slotKeyOf = ({ assessmentId, edit }: Queued): string => slotKey(assessmentId, targetOf(edit.kind, edit.id));

/**
 * The latest unsent edit to each target, and the edits that were not kept. Every edit has a row of its own, under a
 * key that is never used again, so two browser tabs cannot overwrite or remove each other's newer edits.
 */
export class Outbox {
  notKept: readonly NotKept[] = [];

  private readonly slots = new Map<string, Slot>();
  private readonly failed = new Set<Slot>();

  constructor(
    private readonly disk: Disk,
    private readonly onWritten: () => void,
  ) {}

  async load(): Promise<void> {
    for (const queued of await this.stored()) {
      const rival = this.slots.get(slotKeyOf(queued));
      if (queued.notKept) this.notKept = [...this.notKept, queued as NotKept];
      else if (rival && rival.queued.edit.body.updatedAt > queued.edit.body.updatedAt) {
        rival.earlierRows.push(FOLDER + queued.key);
      } else this.place(queued, 'onDevice');
    }
  }

  get size(): number {
    return this.slots.size;
  }

  get writeFailed(): boolean {
    return this.failed.size > 0;
  }

  /** Counts those of other browser tabs too. */
  async countUnsent(): Promise<number> {
    const stored = (await this.stored()).filter((queued) => !queued.notKept);
    return new Set([...stored.map(slotKeyOf), ...this.slots.keys()]).size;
  }

  unsent(assessmentId?: string): Queued[] {
    const all = [...this.slots.values()].map((slot) => slot.queued);
    return assessmentId ? all.filter((queued) => queued.assessmentId === assessmentId) : all;
  }

  find(assessmentId: string, target: string): Readonly<Pick<Slot, 'queued' | 'state'>> | undefined {
    return this.slots.get(slotKey(assessmentId, target));
  }

  /** False once a later edit to the same target has taken its place. */
  isLatest(queued: Queued): boolean {
    return this.slots.get(slotKeyOf(queued))?.queued === queued;
  }

  add(edits: Queued[]): void {
    this.write(edits.map((queued) => this.place(queued, 'saving')));
  }

  retryFailedWrites(): void {
    if (this.writeFailed) this.write([...this.failed]);
  }

  /** Takes answered edits out of the queue. The row of one that was not kept becomes its notice. */
  settle(answered: Queued[]): void {
    const notices = answered.filter((queued): queued is NotKept => queued.notKept !== undefined);
    const obsolete = answered.flatMap((queued) => {
      const earlierRows = this.take(slotKeyOf(queued))?.earlierRows ?? [];
      return queued.notKept ? earlierRows : [...earlierRows, FOLDER + queued.key];
    });
    if (notices.length > 0) this.notKept = [...this.notKept, ...notices];
    // Should this fail, the edits are sent again after a restart and meet the same answer.
    void this.disk.write(notices.map(rowOf), obsolete);
  }

  dismiss(keys: string[]): void {
    const dismissed = new Set(keys);
    this.notKept = this.notKept.filter(({ key }) => !dismissed.has(key));
    void this.disk.write(
      [],
      keys.map((key) => FOLDER + key),
    );
  }

  private async stored(): Promise<Queued[]> {
    const rows = [...(await this.disk.read(FOLDER)).values()];
    return rows.flatMap((text) => parseRow(queuedSchema, text) ?? []).sort((a, b) => (a.key < b.key ? -1 : 1));
  }

  private take(key: string): Slot | undefined {
    const slot = this.slots.get(key);
    this.slots.delete(key);
    if (slot) this.failed.delete(slot);
    return slot;
  }

  private place(queued: Queued, state: DiskState): Slot {
    const earlier = this.take(slotKeyOf(queued));
    const slot = { queued, state, earlierRows: earlier ? [...earlier.earlierRows, FOLDER + earlier.queued.key] : [] };
    this.slots.set(slotKeyOf(queued), slot);
    return slot;
  }

  private write(slots: Slot[]): void {
    const rows = slots.map((slot) => rowOf(slot.queued));
    const obsolete = slots.flatMap((slot) => slot.earlierRows);
    void this.disk.write(rows, obsolete).then((written) => {
      for (const slot of slots) {
        slot.state = written ? 'onDevice' : 'failed';
        if (written) slot.earlierRows = [];
        if (!written && this.isLatest(slot.queued)) this.failed.add(slot);
        else this.failed.delete(slot);
      }
      this.onWritten();
    });
  }
}
