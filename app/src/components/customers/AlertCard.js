import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Column from '../Column';
import DividedList from '../DividedList';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Row from '../Row';
import { ALERT_TYPES } from './alertPresentation';

const COLLAPSED_CAUSE_COUNT = 3;

/** One alert with an explanation from explainAlert. `onOpen` receives a cause's target. */
export default function AlertCard({ type, title, message, causes = [], link, onOpen }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { icon, tone } = ALERT_TYPES[type];
  const visibleCauses = isExpanded ? causes : causes.slice(0, COLLAPSED_CAUSE_COUNT);
  return (
    <Card style={styles.card}>
      <DividedList>
        <Row gap="md" align="flex-start" style={styles.summary}>
          <IconTile icon={icon} tone={tone} size={40} />
          <Column flex>
            <AppText role="heading" variant="subheading" color={tone === 'danger' ? tone : 'text'}>
              {title}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {message}
            </AppText>
          </Column>
        </Row>
        {visibleCauses.map(({ id, target, ...cause }) => (
          <ListRow key={id} hasChevron onPress={() => onOpen(target)} {...cause} />
        ))}
        {visibleCauses.length < causes.length && (
          <Button
            title={`Show all ${causes.length}`}
            trailingIcon="chevron-down"
            variant="text"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {link && (
          <Button
            title={link.title}
            variant="text"
            size="small"
            onPress={() => onOpen(link.target)}
          />
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: Spacing.xs },
  summary: { paddingBottom: Spacing.md },
});
