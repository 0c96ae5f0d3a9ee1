import Badge from './Badge';

const STATUS_BADGES = {
  Draft: { tone: 'neutral', icon: 'create-outline' },
  Ready: { tone: 'warning', icon: 'cloud-upload-outline' },
  Pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  Sending: { tone: 'primary', icon: 'sync' },
  Sent: { tone: 'primary', icon: 'paper-plane' },
  Accepted: { tone: 'success', icon: 'checkmark' },
  Rejected: { tone: 'danger', icon: 'alert-circle' },
};

export const RESOLUTION_NAMES = {
  discarded: 'Discarded',
  voided: 'Voided',
  handedToOffice: 'Handed to office',
};

/** The status of an order, receipt, remark, incident or visit. */
export default function StatusBadge({ status, resolution }) {
  if (resolution) return <Badge text={RESOLUTION_NAMES[resolution]} />;
  return <Badge text={status} {...STATUS_BADGES[status]} />;
}
