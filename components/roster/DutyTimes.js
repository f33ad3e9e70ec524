import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { localDay } from '../../includes/airports/Airports';
import { t } from '../../includes/locales/Translate';
import Heading from '../ui/Heading';
import Hint from '../ui/Hint';
import Panel from '../ui/Panel';
import TwoZones from './TwoZones';

/** Day marks count from the local date of departure. */
export default function DutyTimes({ duty }) {
  const isFlight = duty.type === 'flight';
  const listedDay = localDay(duty.depUtc, duty.depIata);
  const moments = [
    duty.showUpUtc !== null && ['showUp', duty.showUpUtc, duty.depIata],
    [isFlight ? 'departure' : 'start', duty.depUtc, duty.depIata],
    [isFlight ? 'arrival' : 'end', duty.arrUtc, duty.arrIata ?? duty.depIata]
  ].filter(Boolean);

  return (
    <Panel>
      {moments.map(([name, instant, iata], index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <Heading>{t(`time.${name}`)}</Heading>
          {instant === null ? (
            <Hint>{t('time.unknown')}</Hint>
          ) : (
            <TwoZones instant={instant} iata={iata} listedDay={listedDay} />
          )}
        </Fragment>
      ))}
    </Panel>
  );
}
