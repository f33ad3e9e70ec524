import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';

/** An icon. Words always stand beside it, so screen readers skip it. */
export default function Glyph({ name, color, size = 20 }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={color}
      size={size}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
