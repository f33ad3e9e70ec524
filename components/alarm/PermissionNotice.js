import { t } from '../../includes/locales/Translate';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import Notice from '../ui/Notice';

/** Says why no alarm can be heard, and leads to the remedy. Draws nothing when all is well. */
export default function PermissionNotice() {
  const { requestPermission, openSystemSettings, retryAndArm } = useActions();
  const { permission, isChannelBlocked, isSoundOff } = useCrew(state => state.arming);
  const isPhone = useCrew(state => state.isPhone);

  const notice = (name, action, onAction) => (
    <Notice
      tone="danger"
      icon="bell-off-outline"
      title={t(`permission.${name}`)}
      lines={[t(`permission.${name}Why`)]}
      action={t(action)}
      onAction={onAction}
    />
  );

  if (permission === 'undetermined') return notice('ask', 'permission.allow', requestPermission);
  if (!isPhone) return permission === 'denied' && notice('browser', 'action.retry', retryAndArm);
  if (permission === 'denied') return notice('denied', 'permission.open', openSystemSettings);
  if (isChannelBlocked) return notice('channel', 'permission.open', openSystemSettings);
  return isSoundOff && notice('sound', 'permission.open', openSystemSettings);
}
