import { airportZone } from '../../includes/airports/Airports';
import { t } from '../../includes/locales/Translate';
import { describeDate } from '../../includes/locales/Wording';
import { formatMarkedClock } from '../../includes/time/Formats';
import { SEOUL } from '../../includes/time/Zones';
import Cluster from '../ui/Cluster';
import Figure from '../ui/Figure';

/** One instant in an airport's time and in Korean time, each marked against `listedDay`. */
export default function TwoZones({ instant, iata, listedDay }) {
  const figure = (label, zone, suffix = '') => (
    <Figure
      label={label}
      value={formatMarkedClock(instant, zone, listedDay) + suffix}
      note={describeDate(instant, zone)}
    />
  );
  return (
    <Cluster>
      {airportZone(iata) && figure(t('time.local', { iata }), airportZone(iata))}
      {figure(t('time.korean'), SEOUL, ' KST')}
    </Cluster>
  );
}
