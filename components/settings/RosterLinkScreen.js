import { useForm } from 'react-hook-form';
import { t } from '../../includes/locales/Translate';
import { describeFault } from '../../includes/locales/Wording';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { hasRealRoster } from '../../includes/state/Selectors';
import Field from '../ui/Field';
import Heading from '../ui/Heading';
import Hint from '../ui/Hint';
import Page from '../ui/Page';
import Panel from '../ui/Panel';
import TapButton from '../ui/TapButton';

export default function RosterLinkScreen({ navigation }) {
  const { linkRoster, showSample, changeSettings } = useActions();
  const hasRoster = useCrew(state => state.link !== null || hasRealRoster(state));
  const isPhone = useCrew(state => state.isPhone);
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { address: '' } });

  function finish(fault) {
    if (fault) {
      const browserHint = !isPhone && fault.code === 'unreachable' ? ` ${t('link.crossOrigin')}` : '';
      setError('address', { message: describeFault(fault) + browserHint });
      return;
    }
    changeSettings({ hasSeenWelcome: true });
    // The user may have gone back while a slow server was answering.
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Home' });
  }

  const save = handleSubmit(async ({ address }) => finish(await linkRoster(address)));

  return (
    <Page>
      <Panel>
        <Heading variant="headlineSmall">{t('link.headline')}</Heading>
        <Hint variant="bodyLarge">{t('link.how')}</Hint>
        <Field
          control={control}
          name="address"
          label={t('link.field')}
          placeholder="webcal://"
          inputMode="url"
          returnKeyType="go"
          onSubmitEditing={save}
        />
        <TapButton mode="contained" disabled={formState.isSubmitting} onPress={save}>
          {t(formState.isSubmitting ? 'link.reading' : 'action.save')}
        </TapButton>
        <Hint>{t('link.private')}</Hint>
      </Panel>
      {!hasRoster && (
        <>
          <TapButton icon="flask-outline" onPress={async () => finish(await showSample())}>
            {t('link.sample')}
          </TapButton>
          <TapButton mode="text" onPress={finish}>
            {t('link.skip')}
          </TapButton>
        </>
      )}
    </Page>
  );
}
