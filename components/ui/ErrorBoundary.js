import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../includes/locales/Translate';
import NothingHere from './NothingHere';
import TapButton from './TapButton';
import { COLUMN } from './Tokens';

// A class, because React has no hook for this.
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View style={styles.frame}>
        <NothingHere icon="alert-circle-outline" title={t('crash.title')} text={t('crash.text')}>
          <TapButton onPress={() => this.setState({ hasFailed: false })}>{t('action.retry')}</TapButton>
        </NothingHere>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  frame: { ...COLUMN, flex: 1, justifyContent: 'center' }
});
