import Constants from 'expo-constants';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import LICENCES from '../../includes/generated/Licences';
import { t } from '../../includes/locales/Translate';
import Heading from '../ui/Heading';
import Hint from '../ui/Hint';
import Page from '../ui/Page';
import Panel from '../ui/Panel';

const SOURCES = ['airports', 'holdover', 'cold', 'news', 'map', 'font'];

function Credit({ name, text }) {
  return (
    <View>
      <Text variant="titleSmall">{name}</Text>
      <Hint>{text}</Hint>
    </View>
  );
}

export default function AboutScreen() {
  return (
    <Page>
      <Panel>
        <Heading variant="headlineSmall">{t('app.name')}</Heading>
        <Hint>{t('about.version', { version: Constants.expoConfig.version })}</Hint>
      </Panel>
      <Panel title={t('about.privacy')}>
        <Text variant="bodyMedium">{t('about.privacyText')}</Text>
      </Panel>
      <Panel title={t('about.sources')}>
        {SOURCES.map(source => (
          <Credit key={source} name={t(`credit.${source}`)} text={t(`credit.${source}Text`)} />
        ))}
      </Panel>
      <Panel title={t('about.libraries')}>
        {LICENCES.map(({ name, version, license }) => (
          <Credit key={name} name={name} text={`${version} · ${license}`} />
        ))}
      </Panel>
    </Page>
  );
}
