export const awaitsFirstTap = (): boolean => navigator.userActivation?.hasBeenActive === false;

export function onNextTap(tapped: () => void): void {
  const listening = new AbortController();
  const handle = () => {
    if (awaitsFirstTap()) return;
    listening.abort();
    tapped();
  };
  for (const type of ['click', 'keyup']) {
    window.addEventListener(type, handle, { capture: true, signal: listening.signal });
  }
}
