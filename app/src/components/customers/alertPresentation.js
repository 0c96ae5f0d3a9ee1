import { parseCalendarDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

/** The filter name, icon and tone of each alert type. */
export const ALERT_TYPES = {
  overdue: { name: 'Overdue', icon: 'alert-circle', tone: 'danger' },
  warning: { name: 'Warning', icon: 'warning', tone: 'danger' },
  incident: { name: 'Incident', icon: 'cube', tone: 'warning' },
  hours: { name: 'Closed now', icon: 'time', tone: 'warning' },
  days: { name: 'Closed today', icon: 'calendar-clear', tone: 'warning' },
  lastSale: { name: 'No recent sale', icon: 'hourglass', tone: 'warning' },
  promotion: { name: 'Promo', icon: 'pricetag', tone: 'promotion' },
  clearance: { name: 'Clearance', icon: 'trending-down', tone: 'promotion' },
  remark: { name: 'Remark', icon: 'chatbubble', tone: 'neutral' },
};

function formatOpening({ date, minuteOfDay }, { formatter, today }) {
  const instant = parseCalendarDate(date).setHours(0, minuteOfDay);
  const time = formatter.formatTime(instant);
  return date === today ? time : `${formatter.formatDate(date, 'weekdayShort')} ${time}`;
}

/** Returns the short text of an alert from listCustomerAlerts. */
export function formatAlertTitle(alert, { formatter, today }) {
  switch (alert.type) {
    case 'overdue':
      return `${formatter.formatMoney(alert.amount)} overdue`;
    case 'hours':
      return `Opens ${formatOpening(alert.nextOpening, { formatter, today })}`;
    case 'days':
      if (!alert.isClosed) return 'No visit due today';
      return alert.date === today ? 'Closed today' : 'Closed that day';
    case 'lastSale':
      return alert.lastSaleDate ? `No sale in ${alert.dayCount} days` : 'No sale yet';
    case 'promotion':
    case 'clearance':
      return ALERT_TYPES[alert.type].name;
    default:
      return formatCount(alert.count, alert.type);
  }
}
