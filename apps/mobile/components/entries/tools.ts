/** What opens over a card, or in it. `tool` is a calculator's id, or one of `guide`, `more`, `own_factor` and `months`. */
export type Opening = { cardKey: string; tool?: string; entryId?: string };

export type Open = (opening: Opening) => void;
