import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { t } from '../../includes/locales/Translate';
import Heading from './Heading';
import Hint from './Hint';
import Panel from './Panel';
import { CENTRED, SPACE } from './Tokens';

/** A dialog whose children are its buttons. With no `onCancel`, only a button closes it. */
export default function Question({ title, text, onCancel, children }) {
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onCancel)}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('action.cancel')}
        contentContainerStyle={styles.frame}
      >
        <ScrollView>
          <Panel role="alertdialog" aria-label={title} style={styles.panel}>
            <Heading variant="headlineSmall" style={CENTRED}>
              {title}
            </Heading>
            <Hint variant="bodyLarge" style={CENTRED}>
              {text}
            </Hint>
            {children}
          </Panel>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { width: '90%', maxWidth: 420, maxHeight: '90%', alignSelf: 'center', shadowOpacity: 0 },
  panel: { padding: SPACE.wide }
});
