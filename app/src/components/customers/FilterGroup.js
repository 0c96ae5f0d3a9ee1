import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { normalizeSearchText } from '../../utils/searchText';
import AppText from '../AppText';
import Chip from '../Chip';
import Column from '../Column';
import Row from '../Row';
import SearchField from '../SearchField';

const MAX_VISIBLE_OPTIONS = 12;

/** The chips of one filter. A long group shows its selection and a search for the rest. */
export default function FilterGroup({ title, options, selectedValues, onToggle }) {
  const [searchText, setSearchText] = useState('');
  const term = normalizeSearchText(searchText);
  const matches = term
    ? options.filter((option) => normalizeSearchText(option.title).includes(term))
    : options;
  const visibleOptions = matches.filter(
    ({ value }, index) => index < MAX_VISIBLE_OPTIONS || selectedValues.includes(value),
  );
  const hiddenCount = matches.length - visibleOptions.length;
  return (
    <Column gap="xs">
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {options.length > MAX_VISIBLE_OPTIONS && (
        <Row>
          <SearchField
            label={`Find a ${title.toLowerCase()}`}
            placeholder={`Find a ${title.toLowerCase()}`}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Row>
      )}
      <Row wrap style={styles.options}>
        {visibleOptions.map(({ value, ...option }) => (
          <Chip
            key={value}
            role="checkbox"
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
            {...option}
          />
        ))}
        {(hiddenCount > 0 || matches.length === 0) && (
          <AppText variant="detail" color="textSecondary">
            {hiddenCount > 0 ? `and ${hiddenCount} more` : 'No match'}
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { rowGap: 0 },
});
