import { HOUR } from '../time/Units.js';
import { timeOnGround } from './Chains.js';
import { isGarbled } from './PlainText.js';

const LONG_WAIT = 4 * HOUR;

const CHECKS = {
  overlap: duty => duty.overlaps,
  moved: duty => duty.showUpSource === 'hand' && duty.choice.showUp.depUtc !== duty.depUtc,
  chainOff: duty => duty.reliesOn && !duty.reliesOn.alarmEnabled,
  longWait: duty => duty.reliesOn && timeOnGround(duty) >= LONG_WAIT,
  garbled: isGarbled
};

/** The names of what the user should look at twice on a duty. */
export const warningsFor = duty => Object.keys(CHECKS).filter(name => CHECKS[name](duty));
