import { t } from '../../includes/locales/Translate';
import { MAX_MINUTES, THEME_CHOICES } from '../../includes/roster/SettingRules';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import AlarmCheckLink from '../alarm/AlarmCheckLink';
import StorageNotices from '../roster/StorageNotices';
import ChoiceGroup from '../ui/ChoiceGroup';
import Hint from '../ui/Hint';
import LinkRow from '../ui/LinkRow';
import Page from '../ui/Page';
import Panel from '../ui/Panel';
import SwitchRow from '../ui/SwitchRow';
import AirportOffsets from './AirportOffsets';
import HomeBase from './HomeBase';
import MinutesForm from './MinutesForm';
import RosterPanel from './RosterPanel';
import SilentTitles from './SilentTitles';

export default function SettingsScreen({ navigation }) {
  const { changeSettings } = useActions();
  const repeats = useCrew(state => state.settings.repeatUntilDismissed);
  const chosenTheme = useCrew(state => state.settings.theme);

  return (
    <Page>
      <StorageNotices />
      <RosterPanel />
      <Panel title={t('settings.times')}>
        <MinutesForm names={Object.keys(MAX_MINUTES)} />
      </Panel>
      <AirportOffsets />
      <Panel>
        <SwitchRow
          label={t('settings.repeat')}
          value={repeats}
          onChange={repeatUntilDismissed => changeSettings({ repeatUntilDismissed })}
        />
        <Hint>{t('settings.repeatWhy')}</Hint>
      </Panel>
      <SilentTitles />
      <HomeBase />
      <Panel>
        <ChoiceGroup
          label={t('settings.theme')}
          options={THEME_CHOICES}
          describe={theme => t(`theme.${theme}`)}
          value={chosenTheme}
          onChange={theme => changeSettings({ theme })}
        />
      </Panel>
      <Panel>
        <AlarmCheckLink />
        <LinkRow
          icon="information-outline"
          title={t('screen.About')}
          text={t('about.link')}
          onPress={() => navigation.navigate('About')}
        />
      </Panel>
    </Page>
  );
}
