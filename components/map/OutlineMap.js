import { geoMercator, geoPath } from 'd3-geo';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import COASTLINE from '../../includes/generated/Coastline';
import { cameraFor } from '../../includes/map/RouteShape';
import BearingArrow from './BearingArrow';

const LAND = JSON.parse(COASTLINE);

function Marker({ iata, point: [x, y], isLow }) {
  const { colors, fonts } = useTheme();
  const labelY = isLow ? 23 : -23;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={6} fill={colors.surface} stroke={colors.primary} strokeWidth={4} />
      <Rect x={-23} y={labelY - 11} width={46} height={22} rx={11} fill={colors.primary} />
      <Text
        y={labelY + 4.5}
        textAnchor="middle"
        fontSize={13}
        fontFamily={fonts.labelLarge.fontFamily}
        fill={colors.onPrimary}
      >
        {iata}
      </Text>
    </G>
  );
}

/** The route over the bundled coastline. It needs no token and no network. */
function OutlineMap({ shape, width, height }) {
  const { colors, tones, dark } = useTheme();
  const { centre, worldSize } = cameraFor(shape.line, { width, height });
  const projection = geoMercator()
    .rotate([-centre[0], 0])
    .center([0, centre[1]])
    .scale(worldSize / (2 * Math.PI))
    .translate([width / 2, height / 2])
    .precision(0)
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2]
    ]);
  const draw = geoPath(projection).digits(1);
  const [x, y] = projection(shape.arrow.position);

  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={dark ? colors.surface : tones.accent[0]} />
      <Path
        d={draw(LAND) ?? ''}
        fill={dark ? colors.surfaceVariant : colors.surface}
        stroke={colors.outline}
        strokeWidth={0.5}
      />
      <Path
        d={draw({ type: 'LineString', coordinates: shape.line })}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
      />
      <BearingArrow x={x} y={y} bearing={shape.arrow.bearing} />
      {shape.markers.map(({ iata, position }) => (
        <Marker key={iata} iata={iata} point={projection(position)} isLow={projection(position)[1] > y} />
      ))}
    </Svg>
  );
}

export default memo(OutlineMap);
