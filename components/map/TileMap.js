import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg from 'react-native-svg';
import { prepareMapbox } from '../../includes/device/MapTiles';
import { cameraFor } from '../../includes/map/RouteShape';
import { SECOND } from '../../includes/time/Units';
import Tag from '../ui/Tag';
import BearingArrow from './BearingArrow';

const LOAD_LIMIT = 10 * SECOND;
const ARROW_BOX = 36;

/**
 * The route on Mapbox tiles, laid over the outline map once they have loaded. Loading errors repeat even
 * beside a good load, so only the timer decides that the tiles have failed.
 */
export default function TileMap({ shape, width, height }) {
  const { colors, dark } = useTheme();
  const [Mapbox, setMapbox] = useState(null);
  const [tiles, setTiles] = useState('loading');

  useEffect(() => {
    prepareMapbox().then(setMapbox, () => setTiles('failed'));
    const timer = setTimeout(() => setTiles(state => (state === 'loading' ? 'failed' : state)), LOAD_LIMIT);
    return () => clearTimeout(timer);
  }, []);

  if (!Mapbox || tiles === 'failed') return null;

  const { centre, zoom } = cameraFor(shape.line, { width, height });
  return (
    <View style={[StyleSheet.absoluteFill, tiles === 'loading' && styles.unseen]}>
      <Mapbox.MapView
        style={styles.map}
        styleURL={dark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
        projection="mercator"
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        onDidFinishLoadingMap={() => setTiles('shown')}
      >
        <Mapbox.Camera centerCoordinate={centre} zoomLevel={Math.max(0, zoom)} animationMode="none" />
        <Mapbox.ShapeSource id="route" shape={{ type: 'LineString', coordinates: shape.line }}>
          <Mapbox.LineLayer id="route-line" style={{ lineColor: colors.primary, lineWidth: 3 }} />
        </Mapbox.ShapeSource>
        <Mapbox.MarkerView coordinate={shape.arrow.position} allowOverlap>
          <Svg width={ARROW_BOX} height={ARROW_BOX}>
            <BearingArrow x={ARROW_BOX / 2} y={ARROW_BOX / 2} bearing={shape.arrow.bearing} />
          </Svg>
        </Mapbox.MarkerView>
        {shape.markers.map(({ iata, position }) => (
          <Mapbox.MarkerView key={iata} coordinate={position} allowOverlap>
            <Tag tone="accent">{iata}</Tag>
          </Mapbox.MarkerView>
        ))}
      </Mapbox.MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0, pointerEvents: 'none' },
  map: { flex: 1 }
});
