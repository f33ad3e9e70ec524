// Questions about a plan's duties. A chain is a duty with all the silent work that follows it.
import { endOf } from './Connections.js';

export function headOf(duty) {
  let head = duty;
  while (head.silence === 'follows' && head.showUpUtc === null) head = head.follows;
  return head;
}

/** The duty and the silent ones that rely on its alarm. */
export function chainFrom(head, duties) {
  const chain = new Set([head]);
  for (const duty of duties) {
    if (duty.showUpUtc === null && chain.has(duty.follows)) chain.add(duty);
  }
  return [...chain];
}

export const timeOnGround = duty => duty.depUtc - endOf(duty.follows);

/** Duties whose show-up is ahead, soonest first, alarm on or off. */
export const upcomingDuties = (duties, now) =>
  duties.filter(duty => duty.showUpUtc > now).sort((a, b) => a.showUpUtc - b.showUpUtc);

/** The chain whose show-up has passed and whose last landing has not, or null. */
export function currentChain(duties, now) {
  const underWay = duties.find(duty => {
    if (endOf(duty) <= now) return false;
    const { showUpUtc } = headOf(duty);
    return showUpUtc !== null && showUpUtc <= now;
  });
  return underWay ? chainFrom(headOf(underWay), duties) : null;
}

/** The flight in the air, or else the next to leave. */
export const nextFlight = (duties, now) =>
  duties.find(duty => duty.type === 'flight' && endOf(duty) > now) ?? null;
