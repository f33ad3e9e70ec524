// Joins the pure modules to a device: one store, its actions, and what happens at launch and foreground.
import { chooseLanguage } from '../locales/Translate';
import { MINUTE } from '../time/Units';
import { createAlarmActions } from './AlarmActions';
import { createArming } from './Arming';
import { createChoiceActions } from './ChoiceActions';
import { startClock } from './Clock';
import { createCrewStore } from './CrewStore';
import { createNewsActions } from './NewsActions';
import { createRecords } from './Records';
import { createRosterActions } from './RosterActions';

const FRESH_FOR = 5 * MINUTE;

export function createEngine(device) {
  const { notifier, surroundings } = device;
  const store = createCrewStore(device);
  const records = createRecords(store, device);
  const arm = createArming(store, records, device);

  async function commit(change) {
    await records.save(change);
    await arm();
  }

  async function retryAndArm() {
    await records.retry();
    await arm();
  }

  const actions = {
    ...createRosterActions(store, records, arm, device),
    ...createChoiceActions(store, commit),
    ...createAlarmActions(store, commit, device),
    ...createNewsActions(store, records, device),
    retryAndArm,

    async replaceFaultyData(names) {
      await records.overwrite(Object.fromEntries(names.map(name => [name, store.getState()[name]])));
      await arm();
    }
  };

  const readSurroundings = () =>
    store.update({
      now: Date.now(),
      language: chooseLanguage(surroundings.languages()),
      phoneZoneName: surroundings.zoneName()
    });

  async function loadFromPhone() {
    readSurroundings();
    await records.load(['settings', 'link', 'roster', 'choices', 'alarms']);
    store.update({ isLoaded: true });
  }
  const loaded = loadFromPhone();

  // Alarms come first: they need no network, and a sync may take 15 seconds to fail.
  async function refresh({ unlessFresh }) {
    await loaded;
    readSurroundings();
    await retryAndArm();
    const age = Date.now() - store.getState().roster.lastSyncAt;
    if (!unlessFresh || age > FRESH_FOR || age < 0) await actions.sync();
  }

  async function handleResponse(response) {
    await loaded;
    await actions.respond(response);
  }

  function onConnection(isOnline) {
    const cameBack = isOnline && !store.getState().isOnline;
    store.update({ isOnline });
    if (cameBack) actions.sync();
  }

  return {
    store,
    actions,
    handleResponse,
    refreshInBackground: () => refresh({ unlessFresh: true }),

    /** Call once the cached roster is on screen. Gives the function that stops it all. */
    launch() {
      const stops = [
        startClock(store, arm),
        notifier.onResponse(handleResponse),
        surroundings.onForeground(() => refresh({ unlessFresh: true })),
        surroundings.onConnection(onConnection)
      ];
      refresh({ unlessFresh: false });
      return () => stops.forEach(stop => stop());
    }
  };
}
