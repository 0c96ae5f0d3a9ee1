import AppText from '../AppText';
import Column from '../Column';
import ChipGrid from '../reports/ChipGrid';
import ReportOptionsButton from '../reports/ReportOptionsButton';
import Toggle from '../Toggle';
import { MEASURES } from './measures';

export default function ScoreboardOptionsButton({ measure, isCompared, onChange }) {
  return (
    <ReportOptionsButton>
      <Column gap="xs">
        <AppText variant="bodyStrong">Rank and chart by</AppText>
        <ChipGrid
          role="radiogroup"
          aria-label="Rank and chart by"
          chips={Object.entries(MEASURES).map(([key, { title }]) => ({
            title,
            isSelected: key === measure,
            onPress: () => onChange({ measure: key }),
          }))}
        />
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
