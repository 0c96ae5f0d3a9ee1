import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, Radius, Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import DividedList from '../DividedList';
import Divider from '../Divider';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import SelectedStop from './SelectedStop';
import UnplacedCustomers from './UnplacedCustomers';

/** The selected stop with its actions, above the list of the other stops. */
export default function StopPanel({ stops, selectedStop, unplacedCustomers, onSelectStop, style }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { formatDistance } = useFormatter();
  const otherStops = stops.filter((stop) => stop !== selectedStop);

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, marginBottom: -insets.bottom },
        style,
      ]}
    >
      <View style={styles.selectedStop}>
        <SelectedStop stop={selectedStop} />
        <Divider />
      </View>
      <ScrollView contentContainerStyle={[styles.list, { paddingBottom: insets.bottom }]}>
        <DividedList>
          {otherStops.map((stop) => (
            <ListRow
              key={stop.id}
              leading={<IconTile text={stop.number ?? '•'} />}
              title={stop.name}
              trailing={
                stop.legKm !== null && (
                  <AppText variant="detail" color="textSecondary">
                    {formatDistance(stop.legKm)}
                  </AppText>
                )
              }
              onPress={() => onSelectStop(stop.id)}
            />
          ))}
          {unplacedCustomers.length > 0 && <UnplacedCustomers customers={unplacedCustomers} />}
        </DividedList>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...CONTENT_COLUMN,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    boxShadow: '0 -4px 16px rgba(17, 24, 39, 0.12)',
  },
  selectedStop: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingTop: Spacing.md },
  list: { paddingHorizontal: Spacing.lg },
});
