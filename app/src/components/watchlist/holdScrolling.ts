/** On a phone, the drag itself takes the touch away from the list. */
export const holdScrolling =
  (_frame: unknown, _isHeld: () => boolean): (() => void) =>
  () =>
    undefined;
