import { useState } from 'react';

import { createCustomPeriod, MONTHS_BY_PRESET } from '../../domain/reportPeriod';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import CustomRangeSheet from './CustomRangeSheet';

const PRESETS = [
  ...Object.keys(MONTHS_BY_PRESET).map((preset) => ({ preset, title: preset })),
  { preset: 'year', title: 'Year' },
];

/**
 * The period chips of every report, for a result of useReportPeriod. `children` are chips that
 * come first; while one of them is chosen, `isInactive` deselects the periods.
 */
export default function PeriodPicker({ period, range, setPeriod, isInactive, children }) {
  const [isPickingRange, setIsPickingRange] = useState(false);
  const selectedPreset = isInactive ? null : period.preset;

  return (
    <>
      <ChipRow>
        {children}
        {PRESETS.map(({ preset, title }) => (
          <Chip
            key={preset}
            isCompact
            title={title}
            isSelected={preset === selectedPreset}
            onPress={() => setPeriod({ preset })}
          />
        ))}
        <Chip
          isCompact
          title="Custom"
          isSelected={selectedPreset === 'custom'}
          onPress={() => setIsPickingRange(true)}
        />
      </ChipRow>
      {isPickingRange && (
        <CustomRangeSheet
          initialRange={range}
          onApply={(customRange) => setPeriod(createCustomPeriod(customRange))}
          onClose={() => setIsPickingRange(false)}
        />
      )}
    </>
  );
}
