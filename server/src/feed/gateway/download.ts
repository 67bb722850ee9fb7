import { SECOND } from '@stock-voice-alert/core/calendar';
import { bytesOf, FeedFailure } from '../../http/replies';
import { decode, MEGABYTE } from '../../tables/files';
import type { Endpoint } from './config';

const MAX_REPLY_BYTES = 32 * MEGABYTE;

export async function download(
  url: string,
  endpoint: Endpoint,
  stop: AbortSignal,
): Promise<string> {
  const { headers, timeoutSeconds, encoding } = endpoint;
  const request = new AbortController();
  const abort = () => request.abort();
  const timer = setTimeout(abort, timeoutSeconds * SECOND);
  stop.addEventListener('abort', abort);
  const bytes = await fetch(url, {
    headers,
    signal: request.signal,
    // A redirect would carry the operator's headers to an address that they did not choose.
    redirect: 'manual',
  })
    .then((response) => bytesOf(response, MAX_REPLY_BYTES))
    .catch((error: Error) => {
      if (error instanceof FeedFailure) throw error;
      if (request.signal.aborted)
        throw new FeedFailure(`It gave no whole answer in ${timeoutSeconds} s`);
      const code = (error.cause as NodeJS.ErrnoException | undefined)?.code ?? 'no connection';
      throw new FeedFailure(`It cannot be reached (${code})`);
    })
    .finally(() => {
      clearTimeout(timer);
      stop.removeEventListener('abort', abort);
    });
  return decode(bytes, encoding);
}
