import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../includes/locales/Translate';
import { describeRoute } from '../../includes/locales/Wording';
import { routeShape } from '../../includes/map/RouteShape';
import Hint from '../ui/Hint';
import NothingHere from '../ui/NothingHere';
import { CENTRED, MAX_WIDTH, RADIUS, SPACE } from '../ui/Tokens';
import OutlineMap from './OutlineMap';
import TileMap from './TileMap';

export default function RouteMap({ route }) {
  const codes = route?.join();
  const shape = useMemo(() => codes && routeShape(codes.split(',')), [codes]);
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * SPACE.medium;
  const size = { width, height: Math.round(width * 0.8) };

  if (!shape) {
    return (
      <NothingHere
        icon="map-marker-question-outline"
        title={t('map.unknown')}
        text={t(route ? 'map.unknownWhy' : 'map.noRoute')}
      />
    );
  }

  const names = describeRoute(shape.names);
  return (
    <>
      <View style={[styles.frame, size]}>
        <View role="img" accessible aria-label={t('map.picture', { names })}>
          <OutlineMap shape={shape} {...size} />
        </View>
        <TileMap key={codes} shape={shape} {...size} />
      </View>
      <Hint
        style={CENTRED}
      >{`${names}\n${t('map.bearing', { degrees: Math.round(shape.initialBearing) })}`}</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.panel, overflow: 'hidden' }
});
