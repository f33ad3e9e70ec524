import { Refusal } from '../Refusal.js';
import { DAY, HOUR } from '../time/Units.js';

export const MAX_FEED_BYTES = 10 * 1024 * 1024;
export const MAX_ENTRIES = 20000;
export const MAX_TITLE_LENGTH = 300;

export const HISTORY = 90 * DAY;
export const REPEAT_HORIZON = 365 * DAY;

// How long before a duty a stated time can still be its report time.
export const REPORT_REACH = 6 * HOUR;

// Android cannot read back a storage key of more than about 2 MB.
export const MAX_STORED_BYTES = 1500000;

export const tooLarge = () => new Refusal('tooLarge', 'Roster too large: over 10 MB');
export const tooManyEntries = () => new Refusal('tooMany', 'Roster too large: over 20,000 entries');
