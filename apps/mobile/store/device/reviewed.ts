import { assessmentInputSchema, type Inventory } from '@footprint/core/contract/assessments';
import { saysTheSame, targetOf, type Version } from './records';
import type { Replica } from './replica';

/** Whether the server holds what was on screen. The revision cannot tell: sending one's own edits raises it too. */
export const sameFigures = ({ assessment, entries, answers, decisions }: Inventory, replica: Replica): boolean => {
  const allStand = (kind: Version['kind'], values: readonly { id: string }[]): boolean =>
    values.every((value) => saysTheSame(value, replica.versions.get(targetOf(kind, value.id))?.value ?? {}));
  const liveCount = [...replica.versions.values()].filter(({ kind }) => kind !== 'deletion').length;
  return (
    saysTheSame(assessmentInputSchema.parse(assessment), replica.assessment ?? {}) &&
    liveCount === entries.length + answers.length + decisions.length &&
    allStand('entry', entries) &&
    allStand('answer', answers) &&
    allStand('decision', decisions)
  );
};
