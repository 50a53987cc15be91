import { router } from 'expo-router';

export type Destination =
  | { step: 'period' }
  | { step: 'sources'; question?: string }
  | { step: 'entries'; card?: string; entry?: string; tool?: string };

/** Steps replace each other. `inPlace` is for a link on Step 3 to Step 3, which must not be drawn afresh. */
export const goToStep = (id: string, { step, ...place }: Destination, inPlace = false): void => {
  const given = Object.fromEntries(Object.entries(place).filter(([, value]) => value !== undefined));
  if (inPlace) router.setParams(given);
  else router.replace({ pathname: `/assessment/[id]/${step}`, params: { id, ...given } });
};
