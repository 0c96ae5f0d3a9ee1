import AppText from '../AppText';
import Chip from '../Chip';
import Column from '../Column';
import ReportOptionsButton from '../reports/ReportOptionsButton';
import Row from '../Row';
import Toggle from '../Toggle';
import { MEASURES } from './measures';

export default function ScoreboardOptionsButton({ measure, isCompared, onChange }) {
  return (
    <ReportOptionsButton>
      <Column gap="xs">
        <AppText variant="bodyStrong">Rank and chart by</AppText>
        <Row wrap gap="xs" role="radiogroup" aria-label="Rank and chart by">
          {Object.entries(MEASURES).map(([key, { title }]) => (
            <Chip
              key={key}
              title={title}
              isSelected={key === measure}
              onPress={() => onChange({ measure: key })}
            />
          ))}
        </Row>
        <AppText variant="detail" color="textSecondary">
          Statistical is the value at list price: sales plus promotions and discounts.
        </AppText>
      </Column>
      <Toggle
        title="Compare with previous period"
        value={isCompared}
        onChange={(value) => onChange({ isCompared: value })}
      />
    </ReportOptionsButton>
  );
}
