const ALREADY_PLAIN = /^[A-Z0-9]+(?:[ -][A-Z0-9]+)*$/;
const INVISIBLE = /[\u00AD\u200B-\u200F\u2060\uFE0E\uFE0F\uFEFF]/g;
// Dashes, arrows, >, slashes, tildes and planes.
const JOINER =
  /[-/>~\u2010-\u2015\u2212\u2190-\u21FF\u223C\u25B6\u25BA\u2708\u2794-\u27BF\u27F0-\u27FF\u2B05-\u2B0D\u2B95\u301C]|🛫|🛬|🛩/g;
const OTHER = /[^A-Z0-9가-힣:-]+/g;
const SPACED_SYLLABLE = /(?<![가-힣])([가-힣]) (?=[가-힣](?![가-힣]))/g;

/** One spelling for a title: capitals, "-" for every joiner, and one space for anything else. */
export function toPlainText(text) {
  if (text === '' || ALREADY_PLAIN.test(text)) return text;
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(INVISIBLE, '')
    .replace(JOINER, '-')
    .replace(OTHER, ' ')
    .replace(/ ?-[ -]*/g, '-')
    .replace(/^[ :-]+|[ -]$/g, '')
    .replace(SPACED_SYLLABLE, '$1');
}

/** A feed that is not UTF-8 still rings, but its Korean words cannot be understood. */
export const isGarbled = ({ rawSummary }) => rawSummary.includes('\uFFFD');
