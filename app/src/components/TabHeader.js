import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Row from './Row';
import SyncPill from './sync/SyncPill';

/** The title row of a tab. `children` are actions before the sync pill. */
export default function TabHeader({ title, hasCompactPill, children }) {
  return (
    <Row>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
      <SyncPill isCompact={hasCompactPill} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
