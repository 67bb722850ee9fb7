import {
  DEFAULT_SETTINGS,
  eventTypesOf,
  HIGH_LOW_WINDOWS,
  settingsSchema,
  type BroadcastSettings,
  type ChannelSetting,
  type NewsSettings,
  type Settings,
} from '../model';
import { isSame, mergeFields, mergeMembers, mergeValue, partOf, type Copies } from './threeWay';

/** Where only one side changed a thing, it is taken whole, in the form that it was written. */
function mergeWith<T>(copies: Copies<T>, combine: (copies: Copies<T>) => T): T {
  const { base, local, remote } = copies;
  const bothChanged = !isSame(base, local) && !isSame(base, remote) && !isSame(local, remote);
  return bothChanged ? combine(copies) : mergeValue(copies);
}

function mergeBroadcast(copies: Copies<BroadcastSettings>): BroadcastSettings {
  const items = mergeMembers(partOf(copies, (copy) => copy.items));
  return {
    ...mergeFields(copies),
    ...mergeValue(partOf(copies, ({ quietStart, quietEnd }) => ({ quietStart, quietEnd }))),
    items: items.length > 0 ? items : copies.local.items,
  };
}

const mergeNews = (copies: Copies<NewsSettings>): NewsSettings => ({
  ...mergeFields(copies),
  readAloud: mergeMembers(partOf(copies, (copy) => copy.readAloud)),
  mutedWords: mergeMembers(partOf(copies, (copy) => copy.mutedWords)),
});

/** A choice that is left out means all of them. */
const mergeChoice = <Key>(copies: Copies<Key[] | undefined>, all: readonly Key[]) =>
  mergeWith(copies, () => mergeMembers(partOf(copies, (chosen) => chosen ?? all)));

const mergeChannel = (copies: Copies<ChannelSetting>): ChannelSetting => ({
  ...mergeFields(copies),
  eventTypes: mergeChoice(
    partOf(copies, (copy) => copy.eventTypes),
    eventTypesOf(copies.local.channel),
  ),
  highLowDays: mergeChoice(
    partOf(copies, (copy) => copy.highLowDays),
    HIGH_LOW_WINDOWS,
  ),
});

const mergeChannels = (copies: Copies<ChannelSetting[]>): ChannelSetting[] =>
  mergeMembers(partOf(copies, (rows) => rows.map((row) => row.channel))).flatMap((channel) => {
    const { base, local, remote } = partOf(copies, (rows) =>
      rows.find((row) => row.channel === channel),
    );
    return base && local && remote
      ? mergeChannel({ base, local, remote })
      : (local ?? remote ?? []);
  });

const { broadcast, channels, news } = settingsSchema.shape;

export function mergeSettings(copies: Copies<Settings>): Settings {
  function section<Name extends keyof Settings>(
    name: Name,
    schema: { safeParse(value: unknown): { success: boolean } },
    combine: (copies: Copies<Settings[Name]>) => Settings[Name],
  ) {
    const merged = mergeWith(
      partOf(copies, (copy) => copy[name]),
      combine,
    );
    // Two lists that each fit may pass a limit together.
    return schema.safeParse(merged).success ? merged : copies.local[name];
  }
  return {
    broadcast: section('broadcast', broadcast, mergeBroadcast),
    channels: section('channels', channels, mergeChannels),
    news: section('news', news, mergeNews),
  };
}

/** A guest's settings fill what the account left at its default. The account's voice stays. */
export function joinSettings(guest: Settings, account: Settings): Settings {
  if (isSame(account, DEFAULT_SETTINGS)) return guest;
  // A device picks its first voice by itself, so that one is not a choice of the guest's.
  const { voiceId } = guest.broadcast;
  const base = { ...DEFAULT_SETTINGS, broadcast: { ...DEFAULT_SETTINGS.broadcast, voiceId } };
  return mergeSettings({ base, local: account, remote: guest });
}
