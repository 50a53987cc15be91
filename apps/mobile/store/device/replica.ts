import type { Assessment, FinalRecord } from '@footprint/core/contract/assessments';
import type { Document } from '@footprint/core/contract/documents';
import { supersedes, type Changes } from '@footprint/core/contract/sync';
import { saysTheSame, targetOf, type Version } from './records';

/** What the server is known to hold for one assessment. Unsent edits are never written into it. */
export class Replica {
  /** Null until the server has accepted Step 1. */
  assessment: Assessment | null = null;
  /** Every change up to this revision is here. Null while only the list's summary is. */
  pulledRevision: number | null = null;
  /** By target, in the order of first arrival. */
  readonly versions = new Map<string, Version>();
  documents: readonly Document[] = [];
  final: FinalRecord | null = null;

  constructor(readonly id: string) {}

  /** Keeps the versions that are later than those held, and returns their targets. */
  merge(versions: Version[]): string[] {
    return versions.flatMap((version) => {
      const target = targetOf(version.kind, version.value.id);
      if (!supersedes(version.value, this.versions.get(target)?.value)) return [];
      this.versions.set(target, version);
      return target;
    });
  }

  /** Forgets every version, and returns their targets. */
  clear(): string[] {
    const targets = [...this.versions.keys()];
    this.versions.clear();
    this.pulledRevision = null;
    return targets;
  }

  /** Returns the targets that changed, or null if nothing did. */
  apply({ assessment, entries, answers, decisions, documents, final }: Changes): string[] | null {
    const sameDocuments = saysTheSame({ documents }, this);
    if (assessment.revision === this.pulledRevision && sameDocuments) return null;
    if (!sameDocuments) this.documents = documents;
    this.assessment = assessment;
    this.pulledRevision = assessment.revision;
    this.final = assessment.status === 'draft' ? null : (final ?? this.final);
    return this.merge([
      ...entries.map((value): Version => ('deleted' in value ? { kind: 'deletion', value } : { kind: 'entry', value })),
      ...answers.map((value): Version => ({ kind: 'answer', value })),
      ...decisions.map((value): Version => ({ kind: 'decision', value })),
    ]);
  }
}
