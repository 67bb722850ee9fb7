import { keyOf } from '../market';
import { levelOf, MAX_ALERTS, type Alert } from '../model';
import {
  mergeField,
  mergeFields,
  mergeRecords,
  partOf,
  type Copies,
  type Merged,
} from './threeWay';

/** What an alert watches for. Its parts make no sense apart, so they merge as one. */
export const subjectOf = (alert: Alert): string =>
  `${keyOf(alert)} ${alert.type} ${levelOf(alert)}`;

const firedAt = ({ lastTriggeredAt }: Alert) => (lastTriggeredAt ? Date.parse(lastTriggeredAt) : 0);

// A spent alert yields to what the user did meanwhile: pausing it, or arming it again.
const PRECEDENCE: Alert['state'][] = ['TRIGGERED', 'ACTIVE', 'PAUSED'];

function mergeState({ base, local, remote }: Copies<Alert>): Alert['state'] {
  const moved = (alert: Alert) => alert.state !== base.state || firedAt(alert) !== firedAt(base);
  if (!moved(local)) return remote.state;
  if (!moved(remote)) return local.state;
  return PRECEDENCE.indexOf(local.state) > PRECEDENCE.indexOf(remote.state)
    ? local.state
    : remote.state;
}

function mergeAlert(copies: Copies<Alert>): Alert {
  const { base, local, remote } = copies;
  const conditions = partOf(copies, subjectOf);
  const firedOnBoth = firedAt(local) !== firedAt(base) && firedAt(remote) !== firedAt(base);
  const lastTriggeredAt =
    firedOnBoth && firedAt(remote) >= firedAt(local)
      ? remote.lastTriggeredAt
      : mergeField(copies, 'lastTriggeredAt');
  const repeat = mergeField(copies, 'repeat');
  // What happened to the old level says nothing about the new one.
  const merged =
    conditions.local === conditions.remote
      ? { ...mergeFields(copies), state: mergeState(copies) }
      : conditions.local === conditions.base
        ? remote
        : local;
  const state = repeat === 'EVERY' && merged.state === 'TRIGGERED' ? 'ACTIVE' : merged.state;
  return { ...merged, repeat, state, lastTriggeredAt, madeOn: merged.madeOn ?? remote.madeOn };
}

export const mergeAlerts = (copies: Copies<Alert[]>): Merged<Alert[]> =>
  mergeRecords(copies, {
    identityOf: (alert) => alert.id,
    mergeOne: mergeAlert,
    areTwins: (added, kept) =>
      subjectOf(added) === subjectOf(kept) &&
      added.repeat === kept.repeat &&
      (added.madeOn ?? kept.madeOn) === kept.madeOn,
    joinTwins: (added, kept) =>
      added.state === 'ACTIVE' && kept.state !== 'ACTIVE'
        ? { ...kept, state: 'ACTIVE', basis: added.basis, setAt: added.setAt }
        : kept,
    limit: MAX_ALERTS,
  });
