import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';
import Card from './Card';
import DividedList from './DividedList';
import ListRow from './ListRow';

/** Rows that open screens. `links` are ListRow props with `screen` and `params`; false entries are skipped. */
export default function LinkCard({ links }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <DividedList>
        {links.filter(Boolean).map(({ screen, params = {}, ...rowProps }) => (
          <ListRow
            key={screen}
            hasChevron
            onPress={() => navigation.navigate(screen, params)}
            {...rowProps}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Spacing.xs },
});
