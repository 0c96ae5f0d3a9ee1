import List from '../List';
import CardSegment from './CardSegment';

function flattenSections(sections) {
  return sections.flatMap((section) => [
    { id: `${section.id}`, type: 'heading', section, isLast: section.rows.length === 0 },
    ...section.rows.map((row, index) => ({
      id: `${section.id}/${row.key ?? row.id}`,
      type: row.rowType ?? 'row',
      section,
      row,
      isLast: index === section.rows.length - 1,
    })),
  ]);
}

const getItemType = (item) => item.type;

/**
 * A virtualized list with one card per section, each `{ id, rows }`. A card holds
 * `renderHeading(section)` and `renderRow(row, section)` for its rows. Other props go to List.
 */
export default function SectionCardList({ sections, renderHeading, renderRow, ...listProps }) {
  const renderItem = ({ item: { type, section, row, isLast } }) => (
    <CardSegment isFirst={type === 'heading'} isLast={isLast}>
      {type === 'heading' ? renderHeading(section) : renderRow(row, section)}
    </CardSegment>
  );

  return (
    <List
      isRefreshable
      data={flattenSections(sections)}
      getItemType={getItemType}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      {...listProps}
    />
  );
}
