/** A phone runs one copy of the app, which has the records to itself. */
export const claimSoleAccess = (): Promise<void> => Promise.resolve();
