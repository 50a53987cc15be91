import type { Choice } from './types';

type Rest = Omit<Choice, 'id' | 'label'>;

/** A choice that leads to a note or to another follow-up. */
export const option = (id: string, en: string, th: string, rest: Rest): Choice => ({ id, label: { en, th }, ...rest });

/** A choice that selects one card. */
export const card = (key: string, en: string, th: string, rest: Rest = {}): Choice =>
  option(key, en, th, { adds: [key], ...rest });

/** Behind "More" in every sector. */
export const RARE: Rest = { usualIn: [] };
