import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import useSyncStatus from '../../hooks/useSyncStatus';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const createState = (text, icon, tone) => ({ text, icon, tone });

/** Lists the states that apply, most important first. */
function listStates(status) {
  const { isLoading, isSyncing, isOffline, error, attentionCount, pendingCount } = status;
  if (isLoading) return [createState('Sync', 'cloud-outline', 'neutral')];
  const states = [
    isSyncing && createState('Syncing', 'sync', 'primary'),
    attentionCount > 0 && createState(`${attentionCount} to fix`, 'alert-circle', 'danger'),
    pendingCount > 0 && createState(`${pendingCount} to send`, 'cloud-upload-outline', 'warning'),
    isOffline && createState('Offline', 'cloud-offline-outline', 'neutral'),
    error && !isOffline && createState('Sync failed', 'alert-circle', 'danger'),
    !status.lastSyncAt && createState('No data', 'cloud-download-outline', 'warning'),
    status.isStale && createState('Old data', 'time-outline', 'warning'),
  ].filter(Boolean);
  return states.length > 0 ? states : [createState('Synced', 'cloud-done-outline', 'success')];
}

/** The sync state in a tab's header. It opens the Sync screen. `isCompact` omits the words. */
export default function SyncPill({ isCompact }) {
  const colors = useColors();
  const navigation = useNavigation();
  const states = listStates(useSyncStatus());
  const [{ text, icon, tone }] = states;
  const visibleText = isCompact ? text.match(/^\d+/)?.[0] : text;
  return (
    <Touchable
      label={`Sync status: ${states.map((state) => state.text).join(', ')}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon name={icon} size={17} color={tone} />
        {visibleText && (
          <AppText variant="label" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {visibleText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.pill,
  },
});
