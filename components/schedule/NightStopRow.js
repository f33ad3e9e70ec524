import { Text } from 'react-native-paper';
import { describeMoment } from '../../includes/locales/Wording';
import { formatDuration } from '../../includes/time/Formats';
import Hint from '../ui/Hint';
import RowFrame from './RowFrame';

export default function NightStopRow({ row: { stop } }) {
  const { stationIata, startUtc, endUtc, departure } = stop;
  return (
    <RowFrame duty={departure} title={stationIata} badge="nightStop">
      <Text variant="titleLarge">{formatDuration(endUtc - startUtc)}</Text>
      <Hint>{`${describeMoment(startUtc, stationIata)} – ${describeMoment(endUtc, stationIata)}`}</Hint>
    </RowFrame>
  );
}
