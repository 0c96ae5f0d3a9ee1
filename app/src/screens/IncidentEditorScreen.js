import BackHeader from '../components/BackHeader';
import Screen from '../components/Screen';

export default function IncidentEditorScreen() {
  return <Screen header={<BackHeader title="IncidentEditor" />} />;
}
