import { formatCount } from '../../utils/text';
import OptionSheet from '../OptionSheet';

export const ALL_ROUTES_NAME = 'All routes';

export default function RoutePickerSheet({ routes, routeId, onChange, onClose }) {
  const options = routes.map(({ id, name, customerCount }) => ({
    value: id,
    title: name,
    subtitle: formatCount(customerCount, 'customer'),
    icon: 'navigate-outline',
  }));
  return (
    <OptionSheet
      title="Route"
      options={[{ value: null, title: ALL_ROUTES_NAME, icon: 'layers-outline' }, ...options]}
      value={routeId}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
