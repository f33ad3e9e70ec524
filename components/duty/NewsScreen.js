import * as WebBrowser from 'expo-web-browser';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { t } from '../../includes/locales/Translate';
import { describeDate, describeMoment } from '../../includes/locales/Wording';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { UTC } from '../../includes/time/Zones';
import Hint from '../ui/Hint';
import LongList from '../ui/LongList';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import { SPACE } from '../ui/Tokens';

const NAMED_FAULTS = ['timeout', 'badNews', 'noNews'];

const renderHeadline = ({ item }) => (
  <Panel role="link" onPress={() => WebBrowser.openBrowserAsync(item.url)} style={styles.headline}>
    <Text variant="titleMedium">{item.title}</Text>
    <Hint>{`${item.source} · ${describeDate(item.publishedAt, UTC, 'long')}`}</Hint>
  </Panel>
);

function NewsBanner() {
  const { colors } = useTheme();
  const { refreshNews } = useActions();
  const isFetching = useCrew(state => state.isFetchingNews);
  const fault = useCrew(state => state.newsFault);
  const fetchedAt = useCrew(state => state.news[0]?.fetchedAt);

  if (isFetching) return <ActivityIndicator aria-label={t('news.loading')} color={colors.primary} />;
  if (!fault) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      title={t(`news.${NAMED_FAULTS.includes(fault.code) ? fault.code : 'unreachable'}`)}
      lines={[fetchedAt ? t('sync.lastUpdated', { time: describeMoment(fetchedAt) }) : t('news.noneSaved')]}
      action={t('action.retry')}
      onAction={refreshNews}
    />
  );
}

export default function NewsScreen() {
  const { refreshNews } = useActions();
  const items = useCrew(state => state.news);

  useEffect(() => {
    refreshNews();
  }, [refreshNews]);

  return (
    <LongList
      banner={<NewsBanner />}
      data={items}
      renderItem={renderHeadline}
      keyExtractor={item => item.id}
      ListFooterComponent={<Hint style={styles.footer}>{t('credit.newsText')}</Hint>}
    />
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACE.tight, marginBottom: SPACE.small },
  footer: { padding: SPACE.small }
});
