import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Button from '../Button';
import Column from '../Column';
import ProgressBar from '../ProgressBar';
import Row from '../Row';

export default function DayProgressCard({ progress, isFuture, onPlanRoute }) {
  const colors = useColors();
  const { formatWholeMoney } = useFormatter();
  const { dueCount, visitedCount, sold, collected } = progress;
  return (
    <View style={[styles.card, { backgroundColor: colors.primaryFill }]}>
      <Row wrap>
        <Column style={styles.figures}>
          <AppText variant="heading" color="onFill">
            {isFuture
              ? formatCount(dueCount, 'customer')
              : `${visitedCount} of ${dueCount} visited`}
          </AppText>
          <AppText variant="caption" color="onFillMuted">
            {isFuture
              ? 'Due on this day'
              : joinDetails(
                  `${formatWholeMoney(sold)} sold`,
                  `${formatWholeMoney(collected)} collected`,
                )}
          </AppText>
        </Column>
        <Button
          title="Plan route"
          icon="map-outline"
          variant="onFill"
          size="small"
          onPress={onPlanRoute}
        />
      </Row>
      {!isFuture && (
        <ProgressBar fraction={visitedCount / dueCount} color="accent" trackColor="onFillTrack" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingVertical: 14,
    borderRadius: Radius.card,
  },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 128 },
});
