import { t } from '../../includes/locales/Translate';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import LinkRow from '../ui/LinkRow';
import Panel from '../ui/Panel';

export default function SilentTitles() {
  const { restoreTitle } = useActions();
  const titles = useCrew(state => state.choices.silentTitles);
  if (titles.length === 0) return null;

  return (
    <Panel title={t('settings.silentTitles')}>
      {titles.map(title => (
        <LinkRow
          key={title}
          icon="bell-off-outline"
          title={title || t('duty.untitled')}
          text={t('settings.restoreTitle')}
          endIcon="close"
          onPress={() => restoreTitle(title)}
        />
      ))}
    </Panel>
  );
}
