export interface TabClaim {
  /** Makes this tab the one that speaks and saves. */
  takeOver(): void;
}

/** A phone runs one copy of the app, so it always has the stored data to itself. */
export function claimTab(changed: (sole: boolean) => void): TabClaim {
  changed(true);
  return { takeOver: () => undefined };
}
