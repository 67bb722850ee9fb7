import { bytesOf } from '../http/replies';

export const MAX_FEED_BYTES = 5 * 1024 * 1024;

export interface Download {
  document: string;
  /** The request headers that ask for the document only if it has changed since. */
  unlessUnchanged: Record<string, string>;
}

/** Many Chinese publishers declare GBK, in the header or in the XML declaration. */
function declaredEncoding(headers: Headers, bytes: Buffer): string | undefined {
  const declarations = `${headers.get('content-type')} ${bytes.toString('latin1', 0, 100)}`;
  return /(?:charset|encoding)=["']?([\w-]+)/i.exec(declarations)?.[1];
}

/** Undefined when the publisher says that nothing has changed. */
export async function download(
  address: string,
  conditions: Download['unlessUnchanged'],
  signal: AbortSignal,
): Promise<Download | undefined> {
  const response = await fetch(address, {
    signal,
    headers: {
      accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5',
      'user-agent': 'stock-voice-alert',
      ...conditions,
    },
  });
  const { status, headers } = response;
  if (status === 304) return undefined;
  const bytes = await bytesOf(response, MAX_FEED_BYTES);
  const [etag, modified] = [headers.get('etag'), headers.get('last-modified')];
  return {
    document: new TextDecoder(declaredEncoding(headers, bytes)).decode(bytes),
    unlessUnchanged: {
      ...(etag && { 'if-none-match': etag }),
      ...(modified && { 'if-modified-since': modified }),
    },
  };
}
