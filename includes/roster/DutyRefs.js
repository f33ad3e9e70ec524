// A ref names a duty well enough to find it again after a sync, even when the feed changes its UIDs.
import { memoize } from '../Memoize.js';
import { koreanDay } from '../time/Zones.js';
import { toPlainText } from './PlainText.js';

export const titleKey = ({ rawSummary }) => toPlainText(rawSummary) || rawSummary;

// With no number, only its time tells a flight from the day's other legs.
const labelOf = duty =>
  duty.type === 'flight' ? `${duty.flightNo ?? duty.depUtc} ${duty.depIata}` : titleKey(duty);

export const refTo = duty => ({ id: duty.id, label: labelOf(duty), depUtc: duty.depUtc });

const listsByLabel = () => memoize(() => []);

/** Pairs refs with duties, one to one, as a Map from duty to ref. */
export function matchRefs(refs, duties) {
  const matches = new Map();
  if (refs.length === 0) return matches;

  const byId = new Map(refs.map(ref => [ref.id, null]));
  const byDay = new Map(refs.map(ref => [koreanDay(ref.depUtc), listsByLabel()]));
  for (const duty of duties) {
    if (byId.has(duty.id)) byId.set(duty.id, duty);
    byDay.get(koreanDay(duty.depUtc))?.(labelOf(duty)).push(duty);
  }

  const lookalikes = ref => byDay.get(koreanDay(ref.depUtc))(ref.label);
  const unchanged = ref => lookalikes(ref).find(duty => duty.id === ref.id);
  const renumbered = ref => lookalikes(ref).find(duty => duty.depUtc === ref.depUtc);
  const retimed = ref => lookalikes(ref).find(duty => !matches.has(duty));
  // A feed that numbers its entries by position hands an old UID to an unrelated duty.
  const edited = ref => {
    const duty = byId.get(ref.id);
    return duty && (labelOf(duty) === ref.label || koreanDay(duty.depUtc) === koreanDay(ref.depUtc)) && duty;
  };

  let unmatched = refs;
  for (const find of [unchanged, renumbered, retimed, edited]) {
    unmatched = unmatched.filter(ref => {
      const duty = find(ref);
      if (!duty || matches.has(duty)) return true;
      matches.set(duty, ref);
      return false;
    });
  }
  return matches;
}

export const findByRef = (ref, duties) => [...matchRefs([ref], duties).keys()][0] ?? null;
