// Moves the store's stored fields to and from the phone. One key a field, so each write is atomic.
import { FORMATS } from './StoredFormats';

// Data that we could not take in is left as it is until the user says otherwise.
const LOCKING_FAULTS = ['damaged', 'newer', 'unreadable'];

export const isLocked = (storageFaults, name) => LOCKING_FAULTS.includes(storageFaults[name]);

const keyOf = name => `crew.${name}`;
const versionOf = format => format.migrations.length + 1;

function decode(text, format) {
  if (text === null) return { data: format.blank };
  try {
    const stored = JSON.parse(text);
    if (stored.version > versionOf(format)) return { fault: 'newer' };
    const data = format.migrations
      .slice(stored.version - 1)
      .reduce((old, migrate) => migrate(old), stored.data);
    return stored.version >= 1 && format.isValid(data) ? { data } : { fault: 'damaged' };
  } catch {
    return { fault: 'damaged' };
  }
}

export function createRecords(store, { storage, secrets }) {
  const placeOf = name => (FORMATS[name].isSecret ? secrets : storage);
  const faultyNames = fault =>
    Object.keys(FORMATS).filter(name => store.getState().storageFaults[name] === fault);
  let lastWrite = Promise.resolve();

  function setFault(name, fault) {
    const { [name]: previous, ...others } = store.getState().storageFaults;
    if (previous !== fault) store.update({ storageFaults: fault ? { ...others, [name]: fault } : others });
  }

  async function read(name) {
    try {
      return decode(await placeOf(name).getItem(keyOf(name)), FORMATS[name]);
    } catch {
      return { fault: 'unreadable' };
    }
  }

  async function write(name) {
    const state = store.getState();
    if (isLocked(state.storageFaults, name)) return;
    try {
      await placeOf(name).setItem(
        keyOf(name),
        JSON.stringify({ version: versionOf(FORMATS[name]), data: state[name] })
      );
      setFault(name, undefined);
    } catch {
      setFault(name, 'unsaved');
    }
  }

  function writeInOrder(names) {
    for (const name of names) lastWrite = lastWrite.then(() => write(name));
    return lastWrite;
  }

  async function load(names) {
    const results = await Promise.all(names.map(async name => ({ name, ...(await read(name)) })));
    store.update(
      Object.fromEntries(results.filter(({ fault }) => !fault).map(({ name, data }) => [name, data]))
    );
    results.forEach(({ name, fault }) => setFault(name, fault));
  }

  /** Shows the change at once, then writes it. A failed write becomes a storage fault. */
  function save(change) {
    store.update(change);
    return writeInOrder(Object.keys(change));
  }

  return {
    load,
    save,

    /** As save, but over locked data too: for when the user has asked for that. */
    overwrite(change) {
      Object.keys(change).forEach(name => setFault(name, undefined));
      return save(change);
    },

    async retry() {
      await load(faultyNames('unreadable'));
      await writeInOrder(faultyNames('unsaved'));
    }
  };
}
