import type { Inventory } from '../../contract/assessments';
import * as energy from './energy';
import * as fuels from './fuels';
import * as gases from './gases';
import * as land from './land';
import * as purchases from './purchases';
import * as sales from './sales';
import * as transport from './transport';
import type { Question } from './types';

/** Every question, commonest first. */
export const QUESTIONS: Question[] = [
  energy.electricity,
  fuels.vehicles,
  gases.refrigerant,
  gases.septic,
  fuels.generator,
  fuels.heating,
  fuels.machinery,
  land.fertiliser,
  land.livestock,
  land.rice,
  land.anaesthetics,
  land.ownLandfill,
  gases.wastewater,
  gases.extinguishers,
  gases.industrialGases,
  energy.steam,
  energy.renewables,

  purchases.upstream,
  transport.commuting,
  purchases.waste,
  purchases.water,
  purchases.paper,
  transport.flights,
  transport.trips,
  purchases.services,
  purchases.capital,
  purchases.goods,
  transport.freightIn,
  transport.freightOut,
  sales.endOfLife,
  sales.productUse,
  sales.processing,
  purchases.rented,
  sales.tenants,
  sales.franchises,
  sales.investments,
];

type QuestionGroup = {
  /** Scopes 1 and 2; the Scope 3 questions that the sector usually answers with yes; the rest of Scope 3. */
  id: 'opening' | 'likely' | 'unlikely';
  questions: Question[];
};

export const questionGroups = ({
  assessment,
  organization,
  answers,
}: Pick<Inventory, 'assessment' | 'organization' | 'answers'>): QuestionGroup[] => {
  const fits = ({ sectors }: Question): boolean => sectors?.includes(organization.sector) ?? true;
  // An answer outlives a change of sector.
  const answered = ({ id }: Question): boolean => answers.some((answer) => answer.id === id && answer.value);
  const opening = QUESTIONS.filter((question) => question.scope !== 3 && (fits(question) || answered(question)));
  if (assessment.scopeMode === '12') return [{ id: 'opening', questions: opening }];

  const scope3 = QUESTIONS.filter((question) => question.scope === 3);
  // A trade's own categories, such as a bank's investments, are usually its largest.
  const [ofThisTrade, ofEveryone] = [
    scope3.filter((question) => question.sectors && fits(question)),
    scope3.filter((question) => !question.sectors),
  ];
  return [
    { id: 'opening', questions: opening },
    {
      id: 'likely',
      questions: [
        ...ofEveryone.slice(0, 1),
        ...ofThisTrade.slice(0, 2),
        ...ofEveryone.slice(1),
        ...ofThisTrade.slice(2),
      ],
    },
    { id: 'unlikely', questions: scope3.filter((question) => !fits(question)) },
  ];
};

export const questionsFor = (inventory: Pick<Inventory, 'assessment' | 'organization' | 'answers'>): Question[] =>
  questionGroups(inventory).flatMap((group) => group.questions);
