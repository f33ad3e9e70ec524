import { Refusal } from '../Refusal';
import { MAX_FEED_BYTES, tooLarge } from '../roster/Limits';
import { SECOND } from '../time/Units';
import { UNCACHED } from './Uncached';

const TIME_LIMIT = 15 * SECOND;

const STATUS_CAUSES = { 401: 'denied', 403: 'denied', 404: 'notFound', 410: 'notFound' };

async function readText(response) {
  const { ok, status, headers, body } = response;
  if (!ok) throw new Refusal(STATUS_CAUSES[status] ?? 'serverError', `HTTP ${status}`, { status });
  if (Number(headers.get('content-length')) > MAX_FEED_BYTES) throw tooLarge();
  if (!body) return '';

  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.length;
    if (bytes > MAX_FEED_BYTES) throw tooLarge();
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

/** GETs text. Rejects with a Refusal, and never with the platform's error, which may quote the address. */
export async function download({ url, headers }) {
  const abort = new AbortController();
  const options = {
    ...UNCACHED,
    headers: { ...UNCACHED.headers, ...headers },
    credentials: 'omit',
    signal: abort.signal
  };
  let timer;
  let cause = 'unreachable';

  async function request() {
    const response = await fetch(url, options);
    cause = 'cutOff';
    return readText(response);
  }

  try {
    // On Android a read never settles after an abort, so the whole of it races the timer.
    const deadline = new Promise((_, reject) => {
      timer = setTimeout(() => reject(new Refusal('timeout')), TIME_LIMIT);
    });
    return await Promise.race([request(), deadline]);
  } catch (error) {
    abort.abort();
    throw error instanceof Refusal ? error : new Refusal(cause);
  } finally {
    clearTimeout(timer);
  }
}
