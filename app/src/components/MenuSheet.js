import DividedList from './DividedList';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** `actions` are `{ title, subtitle?, icon, isDestructive?, onPress }`; false entries are skipped. */
export default function MenuSheet({ actions, onClose, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <DividedList>
        {actions.filter(Boolean).map(({ isDestructive, onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            label={[rowProps.title, rowProps.subtitle].filter(Boolean).join(' ')}
            tone={isDestructive ? 'danger' : 'primary'}
            titleColor={isDestructive ? 'danger' : 'text'}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
