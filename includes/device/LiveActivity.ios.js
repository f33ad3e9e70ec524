import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import { font, frame, monospacedDigit, multilineTextAlignment, padding } from '@expo/ui/swift-ui/modifiers';
import * as Linking from 'expo-linking';
import { createLiveActivity } from 'expo-widgets';

// The directive ships this function as text to the widget's own runtime: it sees only its props.
function ShiftActivity({ title, text, since, ringAt }) {
  'widget';
  const icon = <Image systemName="alarm.fill" />;
  const countdown = (size, width) => (
    <Text
      timerInterval={{ lower: new Date(Math.min(since, ringAt)), upper: new Date(ringAt) }}
      countsDown
      modifiers={[
        font({ size, weight: 'bold' }),
        monospacedDigit(),
        multilineTextAlignment('trailing'),
        frame({ width })
      ]}
    />
  );
  const words = (
    <VStack alignment="leading">
      <Text modifiers={[font({ size: 17, weight: 'bold' })]}>{title}</Text>
      <Text modifiers={[font({ size: 14 })]}>{text}</Text>
    </VStack>
  );

  return {
    banner: (
      <HStack modifiers={[padding({ all: 16 })]}>
        {words}
        <Spacer />
        {countdown(32, 130)}
      </HStack>
    ),
    compactLeading: icon,
    compactTrailing: countdown(14, 60),
    minimal: icon,
    expandedLeading: icon,
    expandedTrailing: countdown(24, 100),
    expandedBottom: words
  };
}

const TAP_URL = Linking.createURL('duty');
const activities = createLiveActivity('ShiftActivity', ShiftActivity);

/** Updates the running activity, or starts one. Rejects in the background, or when they are disabled. */
export async function startLiveActivity(props) {
  const [running] = activities.getInstances();
  if (running) await running.update(props);
  else activities.start(props, TAP_URL);
}

export async function endLiveActivity() {
  // Ending rejects when the user has just swiped the activity away.
  await Promise.allSettled(activities.getInstances().map(activity => activity.end('immediate')));
}

/** A tap arrives as a link, which is not lost when the app was killed. */
export function onLiveActivityTap(listener) {
  const hear = ({ url }) => url === TAP_URL && listener();
  hear({ url: Linking.getLinkingURL() });
  return Linking.addEventListener('url', hear);
}
