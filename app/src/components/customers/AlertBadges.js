import useFormatter from '../../hooks/useFormatter';
import Badge from '../Badge';
import { ALERT_TYPES, formatAlertTitle } from './alertPresentation';

/** `isAmountHidden` suits a row that already shows the customer's debt. */
export default function AlertBadges({ alerts, today, isAmountHidden }) {
  const formatter = useFormatter();
  return alerts.map((alert) => {
    const { name, icon, tone } = ALERT_TYPES[alert.type];
    const title = formatAlertTitle(alert, { formatter, today });
    const shortTexts = { remark: String(alert.count), overdue: isAmountHidden && name };
    const text = shortTexts[alert.type] || title;
    return <Badge key={alert.type} text={text} label={title} icon={icon} tone={tone} />;
  });
}
