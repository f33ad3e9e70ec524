import { memo, useDeferredValue, useMemo, useState } from 'react';
import { t } from '../../includes/locales/Translate';
import { buildScheduleRows, openingIndex } from '../../includes/roster/ScheduleRows';
import { useCrew } from '../../includes/state/EngineContext';
import { isSample } from '../../includes/state/Selectors';
import NoDuties from '../roster/NoDuties';
import SyncNotice from '../roster/SyncNotice';
import LongList from '../ui/LongList';
import Notice from '../ui/Notice';
import Page from '../ui/Page';
import DayHeading from './DayHeading';
import DutyRow from './DutyRow';
import NightStopRow from './NightStopRow';

const ROWS = { day: DayHeading, duty: DutyRow, nightStop: NightStopRow };

function renderRow({ item }) {
  const Row = ROWS[item.kind];
  return <Row row={item} />;
}

const ScheduleList = memo(function ScheduleList({ rows }) {
  const showsSample = useCrew(isSample);
  const [firstIndex] = useState(() => openingIndex(rows, Date.now()));
  return (
    <LongList
      banner={showsSample ? <Notice icon="flask-outline" title={t('roster.sample')} /> : <SyncNotice />}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      initialScrollIndex={firstIndex}
    />
  );
});

export default function ScheduleScreen() {
  // The plan mostly changes from another screen, whose tap should not wait for this list.
  const { plan, source } = useDeferredValue(
    useCrew(state => ({ plan: state.plan, source: state.roster.source }))
  );
  const rows = useMemo(() => buildScheduleRows(plan), [plan]);

  if (rows.length > 0) return <ScheduleList key={source} rows={rows} />;
  return (
    <Page>
      <SyncNotice />
      <NoDuties />
    </Page>
  );
}
