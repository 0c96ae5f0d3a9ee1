import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, Radius, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';
import Card from './Card';
import Column from './Column';
import Row from './Row';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%'];

/** Card outlines shown while a query runs. */
export default function LoadingState() {
  const fill = { backgroundColor: useColors().neutralTint };
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width}>
          <Row gap="md">
            <View style={[styles.tile, fill]} />
            <Column flex gap="sm">
              <View style={[styles.line, fill, { width }]} />
              <View style={[styles.line, styles.shortLine, fill]} />
            </Column>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
  tile: { width: 40, height: 40, borderRadius: Radius.control },
  line: { height: 14, borderRadius: Radius.pill },
  shortLine: { width: '34%', height: 10 },
});
