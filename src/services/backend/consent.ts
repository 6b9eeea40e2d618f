let readConsent = (): boolean => false;

/** The profile sits above the services, so it is handed in. Until then, nothing counts as agreed. */
export function followConsent(read: () => boolean): void {
  readConsent = read;
}

export function hasConsent(): boolean {
  return readConsent();
}
