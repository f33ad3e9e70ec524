// Questions about a plan's duties. A chain is a duty with all the silent work that follows it.
import { endOf } from './Connections.js';

export const headOf = duty => duty.reliesOn ?? duty;

/** The silent duties that rely on this one's alarm. */
export const followersOf = (head, duties) => duties.filter(duty => duty.reliesOn === head);

export const timeOnGround = duty => duty.depUtc - endOf(duty.follows);

/** Duties whose show-up is ahead, soonest first, alarm on or off. */
export const upcomingDuties = (duties, now) =>
  duties.filter(duty => duty.showUpUtc > now).sort((a, b) => a.showUpUtc - b.showUpUtc);

/** The first unfinished leg of the chain whose show-up has passed, or null. */
export const currentLeg = (duties, now) =>
  duties.find(duty => endOf(duty) > now && (headOf(duty).showUpUtc ?? Infinity) <= now) ?? null;

/** The flight in the air, or else the next to leave. */
export const nextFlight = (duties, now) =>
  duties.find(duty => duty.type === 'flight' && endOf(duty) > now) ?? null;
