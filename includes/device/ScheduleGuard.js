import { Refusal } from '../Refusal';

/** What every Notifier refuses. Permission is slow to read, so a run of 60 alarms relies on its last reading. */
export function createScheduleGuard(readPermission) {
  let lastRead = null;
  const permission = async () => (lastRead = await readPermission());

  return {
    permission,
    async assertCanSchedule(fireAt) {
      if (lastRead !== 'granted' && (await permission()) !== 'granted') throw new Refusal('noPermission');
      // Android would answer a past date by removing the alarm, and report success.
      if (fireAt <= Date.now()) throw new Refusal('inThePast');
    }
  };
}
