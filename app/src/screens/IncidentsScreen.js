import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';

export default function IncidentsScreen() {
  return <Screen header={<TabHeader title="Incidents" />} />;
}
