import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { planRoster } from '../roster/PlanRoster';
import { FORMATS } from './StoredFormats';

const planOf = ({ roster, settings, choices }) => planRoster(roster.entries, settings, choices);

/** The app's state. Change it with `update`, which keeps the plan in step with what it is made from. */
export function createCrewStore({ notifier }) {
  const stored = Object.fromEntries(Object.entries(FORMATS).map(([name, format]) => [name, format.blank]));

  const store = createStore(() => ({
    ...stored,
    plan: planOf(stored),
    isLoaded: false,
    storageFaults: {},
    // Moves each minute and at each alarm. What ticks by the second keeps its own time.
    now: Date.now(),
    language: 'en',
    phoneZoneName: 'UTC',
    isPhone: notifier.isPhone,
    isOnline: true,
    isSyncing: false,
    syncFault: null,
    isFetchingNews: false,
    newsFault: null,
    // What the last arming run found. `rings` maps each wanted ring's id to { fireAt, isSet }.
    arming: { permission: null, isSoundOff: false, isChannelBlocked: false, rings: new Map() },
    // The alarm whose notification was tapped, until its screen is open.
    tappedAlarm: null
  }));

  store.update = change =>
    store.setState(state => {
      const next = { ...state, ...change };
      const isPlanStale =
        next.roster.entries !== state.roster.entries ||
        !shallow(next.settings, state.settings) ||
        next.choices !== state.choices;
      return isPlanStale ? { ...change, plan: planOf(next) } : change;
    });

  return store;
}
