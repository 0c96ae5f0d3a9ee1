import Icon from '../Icon';

export const VISIT_STATES = {
  done: { name: 'Done', icon: 'checkmark-circle', color: 'success', size: 22 },
  late: { name: 'Visited later', icon: 'time', color: 'warning', size: 22 },
  missed: { name: 'Missed', icon: 'close-circle', color: 'danger', size: 22 },
  due: { name: 'Due', icon: 'ellipse', color: 'primary', size: 15 },
  notDue: { name: 'Not due', icon: 'ellipse', color: 'borderStrong', size: 5 },
};

export default function VisitStateMark({ state }) {
  const { icon, color, size } = VISIT_STATES[state];
  return <Icon name={icon} color={color} size={size} />;
}
