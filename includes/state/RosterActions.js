import { changesMessage } from '../locales/AlarmWording';
import { faultOf, Refusal } from '../Refusal';
import { normalizeAddress, toRequest } from '../roster/Address';
import { NO_CHOICES, refreshChoices } from '../roster/Choices';
import { attempt } from './Reconcile';
import { hasRealRoster, isSample } from './Selectors';
import { NO_ROSTER, SAMPLE } from './StoredFormats';

export function createRosterActions(store, records, arm, { download, notifier, surroundings }) {
  // Counts the user's changes of roster, so that a slow reply can tell that it is no longer wanted.
  let lastRequest = 0;
  let syncing = null;

  async function readFeed(getText) {
    const reading = await import('./FeedReading');
    const fresh = reading.readRoster(await getText(reading), Date.now());
    return {
      isEmpty: fresh.isEmpty,
      toRoster: source => reading.nextRoster(store.getState(), fresh, source, Date.now())
    };
  }

  const fetchFeed = address => readFeed(() => download(toRequest(address)));

  async function adopt(feed, source, save) {
    const before = store.getState();
    if (feed.isEmpty && hasRealRoster(before) && before.plan.duties.some(duty => duty.depUtc > Date.now())) {
      store.update({ syncFault: faultOf(new Refusal('emptyRoster')) });
      return;
    }

    const roster = feed.toRoster(source);
    store.update({ syncFault: null });
    // A switch thrown on the sample must not silence a real flight of the same number.
    await save(isSample(before) ? { choices: NO_CHOICES, roster } : { roster });
    const { choices, plan } = store.getState();
    if (choices.duties.length > 0)
      await records.save({ choices: refreshChoices(choices, plan.duties, Date.now()) });
    await arm();

    const unseen = roster.changes.filter(change => !before.roster.changes.includes(change));
    if (unseen.length > 0 && !surroundings.isInForeground()) {
      await attempt(() => notifier.present('changes', changesMessage(unseen)));
    }
  }

  async function syncFrom(link) {
    const isCurrent = () => store.getState().link === link;
    store.update({ isSyncing: true });
    try {
      const feed = await fetchFeed(link.address);
      if (isCurrent()) await adopt(feed, link.id, records.save);
    } catch (error) {
      if (isCurrent()) store.update({ syncFault: faultOf(error) });
    }
    if (syncing?.link === link) {
      syncing = null;
      store.update({ isSyncing: false });
    }
  }

  /** Gives null, or the fault that kept the user's new roster from being taken. */
  async function switchRoster(read, take) {
    const request = ++lastRequest;
    try {
      const feed = await read();
      if (request !== lastRequest) throw new Refusal('superseded');
      await take(feed);
      return null;
    } catch (error) {
      return faultOf(error);
    }
  }

  return {
    async sync() {
      const { link } = store.getState();
      if (!link) return;
      if (syncing?.link !== link) syncing = { link, done: syncFrom(link) };
      await syncing.done;
    },

    linkRoster: typed =>
      switchRoster(
        () => fetchFeed(normalizeAddress(typed)),
        feed => {
          const address = normalizeAddress(typed);
          const { link: old } = store.getState();
          const link = {
            address,
            id: old?.address === address ? old.id : `link/${Date.now()}/${lastRequest}`
          };
          // The address is written first: after a kill between the two, the next sync brings its roster.
          return Promise.all([records.overwrite({ link }), adopt(feed, link.id, records.overwrite)]);
        }
      ),

    showSample: () =>
      switchRoster(
        () => readFeed(reading => reading.sampleCalendar(Date.now())),
        feed => adopt(feed, SAMPLE, records.save)
      ),

    async removeRoster() {
      lastRequest += 1;
      store.update({ syncFault: null });
      await records.overwrite({ roster: NO_ROSTER, link: null, choices: NO_CHOICES });
      await arm();
    },

    async acceptEmptyRoster() {
      store.update({ syncFault: null });
      await records.save({
        roster: { ...NO_ROSTER, source: store.getState().link.id, lastSyncAt: Date.now() }
      });
      await arm();
    },

    dismissChanges: () => records.save({ roster: { ...store.getState().roster, changes: [] } })
  };
}
