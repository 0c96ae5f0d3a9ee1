import DividedList from './DividedList';
import Icon from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** Picks one of `options`, each `{ value, title, subtitle?, icon? }`, and closes. */
export default function OptionSheet({
  options,
  value,
  onChange,
  onClose,
  children,
  ...sheetProps
}) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <DividedList>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            label={[option.title, option.subtitle].filter(Boolean).join(' ')}
            aria-checked={option.value === value}
            title={option.title}
            subtitle={option.subtitle}
            icon={option.icon}
            titleColor={option.value === value ? 'primary' : 'text'}
            trailing={option.value === value && <Icon name="checkmark" size={22} color="primary" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
