import { Refusal } from '../Refusal.js';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('badNews');
  }
}

const isUsable = item =>
  typeof item.title === 'string' &&
  typeof item.url === 'string' &&
  /^https?:\/\/\S+$/i.test(item.url) &&
  Number.isFinite(item.publishedAt);

/** A Federal Register reply as news items. Throws a Refusal when it has none to show. */
export function readNews(text, now) {
  const results = parseJson(text)?.results ?? [];
  if (!Array.isArray(results)) throw new Refusal('badNews');

  const items = results
    .map(result => ({
      id: String(result?.document_number ?? result?.html_url),
      title: result?.title,
      // Agencies run from the department down to the office that wrote the notice.
      source:
        [result?.agencies].flat().findLast(agency => typeof agency?.name === 'string')?.name ??
        'Federal Register',
      publishedAt: Date.parse(`${result?.publication_date}T00:00:00Z`),
      url: result?.html_url,
      fetchedAt: now
    }))
    .filter(isUsable);

  if (items.length === 0) throw new Refusal(results.length === 0 ? 'noNews' : 'badNews');
  return [...new Map(items.map(item => [item.id, item])).values()];
}
