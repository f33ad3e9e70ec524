import { Refusal } from '../Refusal.js';

const SCHEME = /^(webcals?|https?):\/\/(?=[^/])/i;
// Line breaks and invisible marks that come along from mail and chat apps.
const PASTE_DEBRIS = /\s*[\r\n]\s*|[\u200B-\u200F\u2060\uFEFF]/g;

/** The address as it is stored. Its path keeps its case, since that is where the secret is. */
export function normalizeAddress(typed) {
  const text = typed
    .replace(PASTE_DEBRIS, '')
    .trim()
    .replace(/^(\w+)\s*:\s*\/\/\s*/, '$1://');
  if (!SCHEME.test(text)) throw new Refusal('badAddress');
  try {
    // Setting `protocol` on a webcal URL does nothing, so the prefix is replaced as text.
    return new URL(text.replace(/^webcals?/i, 'https')).href;
  } catch {
    throw new Refusal('badAddress');
  }
}

const percentDecodedBytes = text =>
  text.replace(/%([\dA-F]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** fetch refuses `user:password@`, so it moves to a header. */
export function toRequest(address) {
  const url = new URL(address);
  if (!url.username && !url.password) return { url: address, headers: {} };
  const credentials = btoa(percentDecodedBytes(`${url.username}:${url.password}`));
  return { url: url.origin + url.pathname + url.search, headers: { Authorization: `Basic ${credentials}` } };
}

export const maskAddress = address => `${new URL(address).origin}/••••••`;

export const isEncrypted = address => address.startsWith('https:');
