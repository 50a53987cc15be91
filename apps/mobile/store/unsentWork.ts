/** Something besides edits that waits on the device for the server, such as an upload. */
type UnsentWork = {
  count: (userId: string) => number | Promise<number>;
  clear: (userId: string) => void | Promise<void>;
};

export const unsentWork = new Set<UnsentWork>();

/** Has signing out ask about this work, and then clear it. */
export const registerUnsentWork = (work: UnsentWork): void => {
  unsentWork.add(work);
};
