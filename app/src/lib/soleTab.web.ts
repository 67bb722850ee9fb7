import type { TabClaim } from './soleTab';

const NAME = 'stock-voice-alert';
/** On a reload the old page lets go within moments. */
const PATIENCE_MS = 500;

/** The first tab keeps listening until it closes or the user chooses another. */
function claimByLock(changed: (sole: boolean) => void): TabClaim {
  const waiting = setTimeout(() => changed(false), PATIENCE_MS);
  const request = (steal: boolean) =>
    void navigator.locks
      .request(NAME, { steal }, () => {
        clearTimeout(waiting);
        changed(true);
        return new Promise(() => undefined);
      })
      .catch((error: unknown) => {
        changed(false);
        if (error instanceof DOMException && error.name === 'AbortError') request(false);
      });
  request(false);
  return { takeOver: () => request(true) };
}

/** A page served over plain HTTP has no locks. There the newest tab takes over. */
function claimByMessage(changed: (sole: boolean) => void): TabClaim {
  const channel = new BroadcastChannel(NAME);
  channel.onmessage = () => changed(false);
  const takeOver = () => {
    channel.postMessage('taken');
    changed(true);
  };
  takeOver();
  return { takeOver };
}

export const claimTab = window.isSecureContext ? claimByLock : claimByMessage;
