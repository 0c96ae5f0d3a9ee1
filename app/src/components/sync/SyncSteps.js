import { listSyncSteps } from '../../domain/syncProgress';
import useFormatter from '../../hooks/useFormatter';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';

const STEP_NAMES = {
  upload: 'Sending your work',
  customers: 'Customers and debts',
  products: 'Products and prices',
  history: 'Sales history',
};

function describeSentRecords(sentCounts) {
  const parts = Object.entries(sentCounts).map(([kind, count]) => formatCount(count, kind));
  if (parts.length === 0) return 'Nothing new was sent';
  const lastPart = parts.pop();
  return `Sent ${[parts.join(', '), lastPart].filter(Boolean).join(' and ')}`;
}

function describeStep({ name, state, done, total, sentCounts }, formatNumber) {
  if (state === 'done') {
    if (name === 'upload') return total === 0 ? 'Nothing to send' : describeSentRecords(sentCounts);
    return `${STEP_NAMES[name]} ${total === 0 ? 'unchanged' : 'downloaded'}`;
  }
  if (state === 'waiting' || !total) return STEP_NAMES[name];
  return `${STEP_NAMES[name]}: ${formatNumber(done)} of ${formatNumber(total)}`;
}

function getStepIcon({ name, state }) {
  if (state === 'done') return { name: 'checkmark-circle', color: 'success' };
  if (state === 'waiting') return { name: 'ellipse-outline', color: 'textMuted' };
  return { name: name === 'upload' ? 'arrow-up-circle' : 'arrow-down-circle', color: 'primary' };
}

/** The checklist of the sync store's `progress`. */
export default function SyncSteps({ progress }) {
  const { formatNumber } = useFormatter();
  return (
    <Column gap="sm">
      {listSyncSteps(progress).map((step) => (
        <Row key={step.name}>
          <Icon size={18} {...getStepIcon(step)} />
          <Column flex>
            <AppText variant="detail">{describeStep(step, formatNumber)}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
