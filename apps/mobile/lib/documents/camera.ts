/** A phone's camera already takes photos at its full resolution. */
export const raiseResolution = async (): Promise<void> => {};
