import { Text } from 'react-native-paper';

export default function Heading(props) {
  return <Text role="heading" aria-level={2} variant="titleMedium" {...props} />;
}
