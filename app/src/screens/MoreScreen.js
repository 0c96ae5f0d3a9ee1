import { StyleSheet } from 'react-native';

import AccountCard from '../components/account/AccountCard';
import SignOutButton from '../components/account/SignOutButton';
import AppText from '../components/AppText';
import Card from '../components/Card';
import CountBadge from '../components/CountBadge';
import LinkCard from '../components/LinkCard';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TabHeader from '../components/TabHeader';
import Toggle from '../components/Toggle';
import { MONEY_LINKS } from '../constants/moneyLinks';
import { Spacing } from '../constants/theme';
import useFormatter from '../hooks/useFormatter';
import useServices from '../hooks/useServices';
import useSession from '../hooks/useSession';
import useSetting from '../hooks/useSetting';
import useSyncStatus from '../hooks/useSyncStatus';
import useToday from '../hooks/useToday';

const CATALOGUE_LINK = {
  screen: 'Catalogue',
  icon: 'grid',
  tone: 'promotion',
  title: 'Catalogue',
  subtitle: 'Photos, prices and the PDF',
};

export default function MoreScreen() {
  const { isManager } = useSession();
  const { appVersion } = useServices();
  const { formatInstant } = useFormatter();
  const today = useToday();
  const { lastSyncAt, pendingCount, attentionCount } = useSyncStatus();
  const [sendsAutomatically, setSendsAutomatically] = useSetting('sendAutomatically', false);

  const syncLink = {
    screen: 'Sync',
    icon: 'sync',
    title: 'Sync',
    subtitle: lastSyncAt ? formatInstant(lastSyncAt, today) : 'Not synced yet',
    trailing: <CountBadge count={pendingCount + attentionCount} />,
  };
  const links = [syncLink, ...MONEY_LINKS, ...(isManager ? [CATALOGUE_LINK] : [])];

  return (
    <Screen header={<TabHeader title="More" />}>
      <ScrollContent>
        <AccountCard />
        <LinkCard links={links} />
        {!isManager && (
          <Card>
            <Toggle
              title="Send automatically"
              subtitle="Sends your work whenever there is a connection. A sent order or receipt can no longer be edited."
              value={sendsAutomatically}
              onChange={setSendsAutomatically}
            />
          </Card>
        )}
        <SignOutButton />
        <AppText variant="caption" color="textMuted" align="center" style={styles.version}>
          Routebook {appVersion}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: Spacing.sm },
});
