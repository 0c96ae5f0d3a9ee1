import useServices from '../../hooks/useServices';
import Banner from '../Banner';

/** Explains why the route does not start from the user's position. */
export default function LocationBanner({ status, onRetry }) {
  const { links } = useServices();
  const banners = {
    locating: { tone: 'primary', message: 'Finding your position…' },
    denied: {
      message: 'Allow location to start from here.',
      actionLabel: 'Open settings',
      onAction: links.openSettings,
    },
    disabled: {
      message: 'Location is off. Turn it on in your phone’s settings.',
      actionLabel: 'Try again',
      onAction: onRetry,
    },
    noFix: {
      message: 'Your position could not be found. Try outdoors.',
      actionLabel: 'Try again',
      onAction: onRetry,
    },
  };
  if (status === 'ready') return null;
  return <Banner icon="locate" {...banners[status]} />;
}
