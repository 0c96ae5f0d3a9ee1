import { MAX_ROUTE_STOPS } from '../../domain/routeOptimization';
import { toggleItem } from '../../utils/collections';
import { joinDetails } from '../../utils/text';
import Button from '../Button';
import CheckMark from '../CheckMark';
import DividedList from '../DividedList';
import ListRow from '../ListRow';
import Row from '../Row';
import Sheet from '../Sheet';

export default function StopPickerSheet({ customers, includedIds, onChange, onClose }) {
  const exceedsLimit = customers.length > MAX_ROUTE_STOPS;
  const unvisitedFirst = [...customers].sort((left, right) => left.isVisited - right.isVisited);
  const selectableIds = unvisitedFirst.slice(0, MAX_ROUTE_STOPS).map(({ id }) => id);
  const footer = (
    <Row>
      <Button title="None" variant="secondary" onPress={() => onChange([])} />
      <Button
        title={exceedsLimit ? `First ${MAX_ROUTE_STOPS}` : 'All'}
        variant="secondary"
        onPress={() => onChange(selectableIds)}
      />
      <Button flex title="Done" onPress={onClose} />
    </Row>
  );

  return (
    <Sheet
      title="Choose stops"
      subtitle={`${includedIds.length} chosen, up to ${MAX_ROUTE_STOPS}`}
      footer={footer}
      onClose={onClose}
    >
      <DividedList>
        {customers.map(({ id, name, town, isVisited }) => (
          <ListRow
            key={id}
            role="checkbox"
            label={name}
            aria-checked={includedIds.includes(id)}
            leading={<CheckMark isChecked={includedIds.includes(id)} />}
            title={name}
            subtitle={joinDetails(town, isVisited && 'Visited')}
            onPress={() => onChange(toggleItem(includedIds, id))}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
