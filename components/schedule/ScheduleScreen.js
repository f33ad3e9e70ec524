import { useMemo, useState } from 'react';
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

function ScheduleList({ rows }) {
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
}

export default function ScheduleScreen() {
  const plan = useCrew(state => state.plan);
  const source = useCrew(state => state.roster.source);
  const rows = useMemo(() => buildScheduleRows(plan), [plan]);

  if (rows.length > 0) return <ScheduleList key={source} rows={rows} />;
  return (
    <Page>
      <SyncNotice />
      <NoDuties />
    </Page>
  );
}
