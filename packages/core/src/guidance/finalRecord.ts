import type { FinalRecord, Inventory } from '../contract/assessments';
import { translators } from '../i18n/text';
import { findingsOf } from './checks/findings';
import { exclusionsOf } from './exclusions';

/** What finalizing a draft stores, so that no later catalog, question, check or rename changes its report. */
export const buildFinalRecord = (draft: Inventory, finalizedByName: string): FinalRecord => {
  const { footprint, organization, previous, baseYear } = draft;
  const exclusions = { en: exclusionsOf(draft, translators.en), th: exclusionsOf(draft, translators.th) };
  return { footprint, findings: findingsOf(draft), exclusions, organization, previous, baseYear, finalizedByName };
};
