import { SECOND } from '@stock-voice-alert/core/calendar';

export const MAX_FEED_BYTES = 5 * 1024 * 1024;

/** Its message names no address, and may be shown by `/health`. */
export class FeedFailure extends Error {
  constructor(
    message: string,
    /** How long the publisher asked to be left alone, in milliseconds. */
    readonly retryAfter = 0,
  ) {
    super(message);
  }
}

export interface Download {
  document: string;
  /** The request headers that ask for the document only if it has changed since. */
  unlessUnchanged: Record<string, string>;
}

async function bytesOf({ body }: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_FEED_BYTES) throw new FeedFailure(`It is larger than ${MAX_FEED_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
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
  if (!response.ok) {
    await response.body?.cancel();
    if (status === 304) return undefined;
    throw new FeedFailure(
      `It answered ${status}`,
      (Number(headers.get('retry-after')) || 0) * SECOND,
    );
  }
  const bytes = await bytesOf(response);
  const [etag, modified] = [headers.get('etag'), headers.get('last-modified')];
  return {
    document: new TextDecoder(declaredEncoding(headers, bytes)).decode(bytes),
    unlessUnchanged: {
      ...(etag && { 'if-none-match': etag }),
      ...(modified && { 'if-modified-since': modified }),
    },
  };
}
