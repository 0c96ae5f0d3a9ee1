import { StyleSheet } from 'react-native';

import Chip from '../Chip';
import Row from '../Row';

/** Chips in two equal columns. `chips` are Chip props with distinct titles. */
export default function ChipGrid({ chips, ...rowProps }) {
  return (
    <Row wrap gap="none" justify="space-between" {...rowProps}>
      {chips.map((chip) => (
        <Chip key={chip.title} style={styles.chip} {...chip} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { width: '49%', maxWidth: '49%' },
});
