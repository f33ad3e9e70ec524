import { useTheme } from 'react-native-paper';
import { Path } from 'react-native-svg';

/** An SVG arrow at (x, y) that points along a bearing. */
export default function BearingArrow({ x, y, bearing }) {
  const { colors } = useTheme();
  return (
    <Path
      d="M0 -13 10 11 0 6 -10 11Z"
      transform={`translate(${x} ${y}) rotate(${bearing})`}
      fill={colors.primary}
      stroke={colors.surface}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}
