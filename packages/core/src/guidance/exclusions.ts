import { isCounted, type Card } from '../calculation/card';
import { SCOPE3_CATEGORIES } from '../catalog/catalog';
import type { Category, Scope } from '../catalog/types';
import type { Inventory } from '../contract/assessments';
import { categoryTexts, scopeTexts } from '../i18n/terms';
import { defineTexts, type Translate } from '../i18n/text';
import { awaitsChoice, standingsOf, type Standing } from './questions/progress';
import { upstream } from './questions/purchases';
import { questionsFor } from './questions/questions';
import type { Question } from './questions/types';
import { upstreamOf } from './selection';

export type Exclusion = { scope: Scope; category: Category | null; subject: string; reason: string };

const texts = defineTexts({
  unanswered: { en: 'Not assessed: the question was skipped.', th: 'ไม่ได้ประเมิน เพราะข้ามคำถามข้อนี้' },
  unsure: { en: 'Not assessed: it is not known whether this applies.', th: 'ไม่ได้ประเมิน เพราะยังไม่ทราบว่ามีกิจกรรมนี้หรือไม่' },
  noFigures: { en: 'This applies, but no figures were entered.', th: 'มีกิจกรรมนี้ แต่ไม่ได้กรอกข้อมูล' },
  noFactor: {
    en: 'Not covered: this applies, but the catalog has no factor for it.',
    th: 'ไม่ครอบคลุม มีกิจกรรมนี้ แต่ไม่มีค่าการปล่อยในรายการ',
  },
  scopeLeftOut: {
    en: 'Not assessed: the organization chose Scopes 1 and 2 only.',
    th: 'ไม่ได้ประเมิน เพราะองค์กรเลือกประเมินเฉพาะขอบเขตที่ 1 และ 2',
  },
  production: { en: 'Upstream emissions of: %{source}', th: 'การปล่อยต้นน้ำของ%{source}' },
  noUpstreamFactor: { en: 'The catalog has no upstream factor for it.', th: 'ไม่มีค่าการปล่อยต้นน้ำในรายการ' },
  upstreamLeftOut: { en: 'Its upstream source was not selected.', th: 'ไม่ได้เลือกแหล่งปล่อยต้นน้ำของรายการนี้' },
});

/** Why a question has no entries, or null when its not-covered choices say it all. */
const reasonFor = (standing: Standing, t: Translate): string | null => {
  const { question, answer, chosen } = standing;
  if (!answer?.value) return t(texts.unanswered);
  if (answer.value === 'no') return answer.reason.trim() || t(question.absent);
  if (answer.value === 'unsure') return t(texts.unsure);
  if (question.notCovered) return t(texts.noFactor);
  if (chosen.length === 0 || awaitsChoice(standing)) return t(texts.noFigures);
  // All that is left are choices that need no source, such as staff's own cars or powder extinguishers.
  return chosen.some((choice) => choice.notCovered) ? null : t(question.absent);
};

const exclusionsOfQuestion = (standing: Standing, t: Translate): Exclusion[] => {
  const { scope, category, subject } = standing.question;
  const reason = standing.cardKeys.length === 0 ? reasonFor(standing, t) : null;
  return [
    ...(reason ? [{ scope, category, subject: t(subject), reason }] : []),
    ...standing.chosen
      .filter((choice) => choice.notCovered)
      .map(({ label }) => ({ scope, category, subject: `${t(subject)}: ${t(label)}`, reason: t(texts.noFactor) })),
  ];
};

const ENERGY: Category[] = ['s1_stationary', 's1_mobile', 's2_electricity', 's2_heat'];

const unfollowedEnergy = ({ assessment, footprint }: Inventory, t: Translate): Exclusion[] =>
  footprint.cards
    .filter((card) => ENERGY.includes(card.category) && isCounted(card))
    .flatMap(({ key, source }) => {
      const [follower] = upstreamOf(assessment, [key]);
      if (footprint.cards.some((card) => card.key === follower)) return [];
      const reason = t(follower ? texts.upstreamLeftOut : texts.noUpstreamFactor);
      return {
        scope: 3,
        category: upstream.category,
        subject: t(texts.production, { source: t(source.name) }),
        reason,
      };
    });

const exclusionsOfCategory = (category: Category, standings: Standing[], cards: Card[], t: Translate): Exclusion[] => {
  const asked = standings.filter(({ question }) => question.category === category);
  const rows = asked.flatMap((standing) => exclusionsOfQuestion(standing, t));
  if (!cards.some((card) => card.category === category)) {
    const reasons = [...new Set(rows.map(({ reason }) => reason))];
    const whole = { scope: 3, category, subject: t(categoryTexts[category]) } as const;
    return reasons.length === 1 ? reasons.map((reason) => ({ ...whole, reason })) : rows;
  }
  // Whatever the checklist put in a category answers that category's only question.
  return asked.length === 1 && asked[0]?.cardKeys.length === 0 && asked[0].chosen.length === 0 ? [] : rows;
};

/** Everything that has no entries, with the reason: Scopes 1 and 2 by question, then Scope 3 by category. */
export const exclusionsOf = (inventory: Inventory, t: Translate): Exclusion[] => {
  const { cards } = inventory.footprint;
  const standings = questionsFor(inventory).map(standingsOf(inventory));
  const direct = standings
    .filter(({ question }) => question.scope !== 3 && question.category !== 's2_memo')
    .flatMap((standing) => exclusionsOfQuestion(standing, t))
    .sort((a, b) => a.scope - b.scope);
  if (inventory.assessment.scopeMode === '12') {
    return [...direct, { scope: 3, category: null, subject: t(scopeTexts[3]), reason: t(texts.scopeLeftOut) }];
  }
  const following = standings.some(({ question, value }) => question === upstream && value === 'yes');
  return [
    ...direct,
    ...SCOPE3_CATEGORIES.flatMap((category) =>
      following && category === upstream.category
        ? unfollowedEnergy(inventory, t)
        : exclusionsOfCategory(category, standings, cards, t),
    ),
  ];
};

/** What Review brings back: each "Not sure", and each yes that never got as far as a source. */
export const unsureQuestions = (inventory: Inventory): Question[] =>
  questionsFor(inventory)
    .map(standingsOf(inventory))
    .filter((standing) => standing.value === 'unsure' || awaitsChoice(standing))
    .map(({ question }) => question);
