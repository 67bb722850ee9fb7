import { judgeStock, withAlertChanges } from '.';

const NEVER = () => false;

/** Runs quotes past alerts as the engine does, and gives each quote's judgement. */
export function judgeAll(alerts, quotes, { levelsFor = () => undefined, restartsAt = NEVER } = {}) {
  let tracks = new Map();
  let saved = '[]';
  return quotes.map((quote, index) => {
    if (restartsAt(index)) tracks = new Map(JSON.parse(saved));
    const judgement = judgeStock(alerts, tracks, {
      quote,
      now: Date.parse(quote.time),
      feed: 'live',
      levels: levelsFor(quote),
    });
    if (judgement.changes.length > 0) alerts = withAlertChanges(alerts, judgement.changes);
    if (judgement.mustSave && restartsAt !== NEVER) saved = JSON.stringify([...tracks]);
    return judgement;
  });
}
