import { beijingIso } from '@stock-voice-alert/core/calendar';
import { keyOf } from '@stock-voice-alert/core/market';
import {
  eventLabel,
  type Channel,
  type MarketEvent,
  type Quote,
} from '@stock-voice-alert/core/model';
import { percentMove } from '@stock-voice-alert/core/phrasing';
import type { Finding } from './rule';

export const sectorTitle = (sectorName: string): string => sectorName.replace(/(板块)?$/, '板块');

/** The catalogue's name for the event, as it follows a stock's name. */
function labelOf(channel: Channel, eventType: string): string | undefined {
  const label = eventLabel(channel, eventType)?.zh;
  // 急速上涨 alone would sound like real trades.
  return channel === 'AUCTION' && label && !label.startsWith('竞价') ? `竞价${label}` : label;
}

export function sentence(name: string, finding: Finding, changePct: number | undefined): string {
  const { channel, eventType, days, touched } = finding;
  const detail =
    finding.detail ?? (changePct === undefined ? '' : `现${percentMove(changePct).zh}`);
  const what = `${days ? `创${days}日` : ''}${labelOf(channel, eventType) ?? ''}`;
  return `${name}${touched ? '一度' : ''}${what}${detail && `，${detail}`}`;
}

const idOf = (subject: string, { channel, eventType, days }: Finding, time: number) =>
  `${subject}-${channel}-${eventType}${days ?? ''}-${time}`;

export function stockEvent(quote: Quote, time: number, finding: Finding): MarketEvent {
  const { code, market, name, changePct } = quote;
  const { channel, eventType, days } = finding;
  return {
    id: idOf(keyOf(quote), finding, time),
    channel,
    eventType,
    time: beijingIso(time),
    code,
    market,
    name,
    days,
    changePct,
    text: sentence(name ?? code, finding, changePct),
  };
}

export function sectorEvent(
  sectorName: string,
  changePct: number,
  time: number,
  finding: Finding,
): MarketEvent {
  return {
    id: idOf(sectorName, finding, time),
    channel: finding.channel,
    eventType: finding.eventType,
    time: beijingIso(time),
    sectorName,
    changePct,
    text: sentence(sectorTitle(sectorName), finding, changePct),
  };
}
