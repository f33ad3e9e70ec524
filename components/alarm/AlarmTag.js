import { t } from '../../includes/locales/Translate';
import Tag from '../ui/Tag';

const LOOKS = {
  set: { tone: 'good', icon: 'alarm-check' },
  snoozed: { tone: 'good', icon: 'alarm-snooze' },
  setting: { icon: 'timer-sand' },
  queued: { icon: 'timer-sand' },
  due: { icon: 'bell-ring-outline' },
  dismissed: { icon: 'check' },
  sample: { icon: 'alarm' },
  silent: { icon: 'bell-off-outline' },
  off: { tone: 'caution', icon: 'alarm-off' },
  late: { tone: 'danger', icon: 'alert-circle-outline' },
  blocked: { tone: 'danger', icon: 'bell-off-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' }
};

export default function AlarmTag({ name, time, isLarge }) {
  return (
    <Tag {...LOOKS[name]} isLarge={isLarge}>
      {t(`alarm.${name}`, { time })}
    </Tag>
  );
}
