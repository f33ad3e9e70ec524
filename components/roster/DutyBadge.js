import { t } from '../../includes/locales/Translate';
import Tag from '../ui/Tag';

export const BADGE_LOOKS = {
  flight: { tone: 'accent', icon: 'airplane' },
  connection: { icon: 'link-variant' },
  turnaround: { icon: 'swap-horizontal' },
  standby: { tone: 'caution', icon: 'account-clock-outline' },
  ground: { tone: 'caution', icon: 'briefcase-outline' },
  off: { tone: 'good', icon: 'coffee-outline' },
  nightStop: { icon: 'weather-night' }
};

export const badgeOf = duty =>
  duty.isConnection ? 'connection' : duty.isTurnaround ? 'turnaround' : duty.type;

export default function DutyBadge({ badge }) {
  return <Tag {...BADGE_LOOKS[badge]}>{t(`badge.${badge}`)}</Tag>;
}
