import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OverlayStoreContext } from '../hooks/contexts';
import { createOverlayStore } from '../stores/overlayStore';
import ConfirmationDialog from './ConfirmationDialog';
import Toast from './Toast';

/**
 * Draws sheets, confirmations and toasts above `children`. Native modals are avoided, because iOS
 * cannot open one while another closes.
 */
export default function OverlayHost({ children }) {
  const [store] = useState(createOverlayStore);
  const { portals, confirmation, toast, answerConfirmation, hideToast } = useStore(store);

  return (
    <OverlayStoreContext value={store}>
      <View
        collapsable={false}
        aria-hidden={portals.size > 0 || confirmation !== null}
        style={styles.content}
      >
        {children}
      </View>
      {portals.size > 0 && (
        <View
          collapsable={false}
          aria-hidden={confirmation !== null}
          style={StyleSheet.absoluteFill}
        >
          {Array.from(portals.values())}
        </View>
      )}
      {confirmation && <ConfirmationDialog {...confirmation} onAnswer={answerConfirmation} />}
      {toast && <Toast toast={toast} onHide={hideToast} />}
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
