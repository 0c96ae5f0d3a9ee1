import BackHeader from '../components/BackHeader';
import Screen from '../components/Screen';

export default function IncidentScreen() {
  return <Screen header={<BackHeader title="Incident" />} />;
}
