import { assessmentSchema, finalRecordSchema } from '@footprint/core/contract/assessments';
import { documentSchema } from '@footprint/core/contract/documents';
import * as z from 'zod/mini';
import { parseRow, type Disk, type Row } from './disk';
import { versionSchema } from './records';
import { Replica } from './replica';

// Android cannot read back a row of over 2 MB. The longest entry takes about 15 kB, and a character up to 3 bytes.
const VERSIONS_PER_PART = 50;
const CHARACTERS_PER_ROW = 200_000;

const FOLDER = 'assessment/';

const headSchema = z.object({
  assessment: assessmentSchema,
  pulledRevision: z.nullable(z.int()),
  /** The rows of each part. Their names are never used again, so a head cannot point at another write's contents. */
  parts: z.record(z.string(), z.array(z.string())),
});

type Part = { items: readonly unknown[]; rowNames: string[] };
type Saved = { replica: Replica; parts: Map<string, Part> };

const headName = (id: string): string => `${FOLDER}${id}/head`;
const rowNamesOf = (parts: Map<string, Part>): string[] => [...parts.values()].flatMap((part) => part.rowNames);

const partsOf = ({ versions, documents, final }: Replica): [string, readonly unknown[]][] => {
  const all = [...versions.values()];
  const chunks = Array.from({ length: Math.ceil(all.length / VERSIONS_PER_PART) }, (_, index): [string, unknown[]] => [
    `versions${index}`,
    all.slice(index * VERSIONS_PER_PART, (index + 1) * VERSIONS_PER_PART),
  ]);
  return [...chunks, ['documents', documents], ['final', final ? [final] : []]];
};

const slicesOf = (items: readonly unknown[]): string[] => {
  // Escaped, an emoji can be cut in two without either row holding half a character.
  const text = JSON.stringify(items).replace(/[\uD800-\uDFFF]/g, (half) => `\\u${half.charCodeAt(0).toString(16)}`);
  return Array.from({ length: Math.ceil(text.length / CHARACTERS_PER_ROW) }, (_, index) =>
    text.slice(index * CHARACTERS_PER_ROW, (index + 1) * CHARACTERS_PER_ROW),
  );
};

/**
 * Keeps replicas on the disk in small parts, and rewrites only the parts that changed. All of it can be fetched again:
 * where a row is missing or damaged, the replica opens as a summary and is pulled afresh.
 */
export class Cache {
  private readonly saved = new Map<string, Saved>();

  constructor(
    private readonly disk: Disk,
    private readonly newKey: () => string,
  ) {}

  async load(): Promise<Replica[]> {
    const rows = await this.disk.read(FOLDER);
    for (const [name, text] of rows) {
      const head = name.endsWith('/head') && parseRow(headSchema, text);
      if (head) this.saved.set(head.assessment.id, this.restore(head, rows));
    }
    const inUse = new Set([...this.saved].flatMap(([id, { parts }]) => [headName(id), ...rowNamesOf(parts)]));
    const orphans = [...rows.keys()].filter((name) => !inUse.has(name));
    void this.disk.write([], orphans);
    return [...this.saved.values()].map((saved) => saved.replica);
  }

  save(replica: Replica): void {
    const { id, assessment, pulledRevision } = replica;
    if (!assessment) return;
    const before = this.saved.get(id)?.parts ?? new Map<string, Part>();
    const parts = new Map<string, Part>();
    const rows: Row[] = [];
    for (const [name, items] of partsOf(replica)) {
      if (items.length === 0) continue;
      const old = before.get(name);
      if (old?.items.length === items.length && old.items.every((item, index) => item === items[index])) {
        parts.set(name, old);
        continue;
      }
      const fresh = slicesOf(items).map((text): Row => [`${FOLDER}${id}/${this.newKey()}`, text]);
      parts.set(name, { items, rowNames: fresh.map(([rowName]) => rowName) });
      rows.push(...fresh);
    }
    const names = Object.fromEntries([...parts].map(([name, part]) => [name, part.rowNames]));
    const head: Row = [headName(id), JSON.stringify({ assessment, pulledRevision, parts: names })];
    const obsolete = [...before].flatMap(([name, part]) => (parts.get(name) === part ? [] : part.rowNames));
    this.saved.set(id, { replica, parts });
    void this.disk.write([...rows, head], obsolete).then((written) => {
      // Frees what the failed write left behind. The next save starts over.
      if (!written) void this.disk.write([], [...obsolete, ...rowNamesOf(parts), ...this.release(id)]);
    });
  }

  forget(id: string): void {
    void this.disk.write([], [headName(id), ...this.release(id)]);
    this.saved.delete(id);
  }

  /** Gives up the details of one assessment that `mayGo`: finalized before drafts, and the oldest period first. */
  evictOne(mayGo: (id: string) => boolean, writing: Row[]): string[] {
    const beingSaved = (id: string): boolean => writing.some(([name]) => name === headName(id));
    const rank = ({ replica: { assessment } }: Saved): string =>
      `${assessment?.status === 'draft' ? 1 : 0}${assessment?.periodEnd}`;
    const [first] = [...this.saved.values()]
      .filter(({ replica: { id }, parts }) => parts.size > 0 && mayGo(id) && !beingSaved(id))
      .sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
    return first ? this.release(first.replica.id) : [];
  }

  private release(id: string): string[] {
    const saved = this.saved.get(id);
    if (!saved) return [];
    this.saved.set(id, { ...saved, parts: new Map() });
    return rowNamesOf(saved.parts);
  }

  private restore(head: z.infer<typeof headSchema>, rows: Map<string, string>): Saved {
    const summary = (): Replica => Object.assign(new Replica(head.assessment.id), { assessment: head.assessment });
    const replica = summary();
    const parts = new Map<string, Part>();
    const read = <T>(name: string, item: z.ZodMiniType<T>): T[] => {
      const rowNames = head.parts[name];
      const items = rowNames && parseRow(z.array(item), rowNames.map((rowName) => rows.get(rowName)).join(''));
      if (items) parts.set(name, { items, rowNames });
      return items ?? [];
    };
    for (let index = 0; head.parts[`versions${index}`]; index++) replica.merge(read(`versions${index}`, versionSchema));
    replica.documents = read('documents', documentSchema);
    replica.final = read('final', finalRecordSchema)[0] ?? null;
    replica.pulledRevision = head.pulledRevision;
    return parts.size === Object.keys(head.parts).length
      ? { replica, parts }
      : { replica: summary(), parts: new Map() };
  }
}
