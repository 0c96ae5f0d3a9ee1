import useFormatter from '../../hooks/useFormatter';
import Badge from '../Badge';
import { ALERT_TYPES, formatAlertTitle } from './alertPresentation';

export default function AlertBadges({ alerts, today }) {
  const formatter = useFormatter();
  return alerts.map((alert) => {
    const { icon, tone } = ALERT_TYPES[alert.type];
    const title = formatAlertTitle(alert, { formatter, today });
    const text = alert.type === 'remark' ? String(alert.count) : title;
    return <Badge key={alert.type} text={text} label={title} icon={icon} tone={tone} />;
  });
}
