import useGuardedAction from './useGuardedAction';
import useServices from './useServices';

/** Returns a function that opens a URL in another app, and says so when no app can. */
export default function useOpenLink() {
  const { links } = useServices();
  const [openLink] = useGuardedAction((url) => links.openUrl(url), {
    errorMessage: 'No app on this phone can open that.',
  });
  return openLink;
}
