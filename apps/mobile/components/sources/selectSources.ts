import type { Inventory } from '@footprint/core/contract/assessments';
import { replyTo, toggleChoice, type Reply } from '@footprint/core/guidance/questions/answering';
import type { Choice, Question } from '@footprint/core/guidance/questions/types';
import { changeSelection, type SelectionChange } from '@footprint/core/guidance/selection';
import { errorTexts } from '@footprint/core/i18n/errors';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import { translators } from '@footprint/core/i18n/text';
import { errorCodeOf } from '@/lib/requestError';
import { addEntries, deleteEntries, saveAnswer } from '@/store/edits';
import { confirm, notify } from '@/store/feedback';
import { getInventory } from '@/store/inventory';
import { useLanguage } from '@/store/language';

/** Makes a change, after asking if it would lose a figure. Null if it was not made. */
export const applyChange = async <T extends SelectionChange>(
  assessmentId: string,
  plan: (inventory: Inventory) => T,
  alsoSave?: (change: T) => void,
): Promise<T | null> => {
  const inventory = getInventory(assessmentId);
  if (!inventory) return null;
  const t = translators[useLanguage.getState().locale];
  const change = plan(inventory);
  if (change.losing.length > 0) {
    const agreed = await confirm({
      title: t(texts.removeTitle, { sources: change.losing.map(({ name }) => t(name)).join(', ') }),
      message: t(texts.removeEffect),
      confirmLabel: t(texts.remove),
      cancelLabel: t(texts.keep),
      destructive: true,
    });
    if (!agreed) return null;
  }
  try {
    if (change.add.length > 0) addEntries(assessmentId, change.add);
    if (change.removeEntryIds.length > 0) deleteEntries(assessmentId, change.removeEntryIds);
    alsoSave?.(change);
    return change;
  } catch (error) {
    notify(t(errorTexts[errorCodeOf(error)]), { tone: 'danger' });
    return null;
  }
};

/** Adds or removes cards by key, with the category 3 sources that follow them. */
export const selectSources = async (
  assessmentId: string,
  keys: { add?: string[]; remove?: string[] },
): Promise<boolean> => (await applyChange(assessmentId, (inventory) => changeSelection(inventory, keys))) !== null;

const saveReply = (assessmentId: string, question: Question, plan: (inventory: Inventory) => Reply): Promise<unknown> =>
  applyChange(assessmentId, plan, ({ answer }) => saveAnswer(assessmentId, question.id, answer));

export const answerQuestion = (
  assessmentId: string,
  question: Question,
  value: 'yes' | 'no' | 'unsure',
): Promise<unknown> => saveReply(assessmentId, question, (inventory) => replyTo(inventory, question, value));

export const toggleQuestionChoice = (assessmentId: string, question: Question, choice: Choice): Promise<unknown> =>
  saveReply(assessmentId, question, (inventory) => toggleChoice(inventory, question, choice));
