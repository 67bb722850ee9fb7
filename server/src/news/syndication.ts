import { plainText } from '@stock-voice-alert/core/news';
import { type AnyFeed, parseFeed } from 'feedsmith';
import { parseStamp } from './moments';

const MAX_TITLE_LENGTH = 500;
const MAX_BODY_LENGTH = 5000;
const MOST_ENTRIES = 100;

export interface FeedEntry {
  /** The publisher's id, or failing that whatever tells the entry from its neighbours. */
  guid: string;
  title: string;
  body: string;
  published: number | undefined;
}

type RawEntry = Partial<Record<'guid' | 'title' | 'body' | 'stamp', string>>;

function rawEntries({ format, feed }: AnyFeed): RawEntry[] {
  switch (format) {
    case 'atom':
      return (feed.entries ?? []).map((entry) => ({
        guid: entry.id,
        title: entry.title?.value,
        body: entry.content?.value ?? entry.summary?.value,
        stamp: entry.published ?? entry.updated,
      }));
    case 'rss':
    case 'rdf':
      return (feed.items ?? []).map((item) => ({
        guid: 'guid' in item ? item.guid?.value : undefined,
        title: item.title,
        body: item.content?.encoded ?? item.description,
        stamp: ('pubDate' in item ? item.pubDate : undefined) ?? item.dc?.dates?.[0],
      }));
    case 'json':
      throw new Error('JSON Feed is not read');
  }
}

/** The newest entries of an RSS or Atom document as plain text, oldest first. */
export function parseEntries(document: string): FeedEntry[] {
  return rawEntries(parseFeed(document))
    .map(({ guid, title = '', body = '', stamp = '' }) => ({
      // A live page gives every entry the same link, so the link is no id.
      guid: guid ?? `${stamp} ${title || body}`,
      title,
      body,
      published: parseStamp(stamp),
    }))
    .reverse()
    .sort((a, b) => (a.published ?? 0) - (b.published ?? 0))
    .slice(-MOST_ENTRIES)
    .map((entry) => ({
      ...entry,
      title: plainText(entry.title).replaceAll('\n', ' ').slice(0, MAX_TITLE_LENGTH),
      body: plainText(entry.body).slice(0, MAX_BODY_LENGTH),
    }))
    .filter(({ title, body }) => title || body);
}
