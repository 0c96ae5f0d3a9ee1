import ActivityScreen from '../screens/ActivityScreen';
import HistoryScreen from '../screens/HistoryScreen';
import IncidentEditorScreen from '../screens/IncidentEditorScreen';
import IncidentScreen from '../screens/IncidentScreen';
import IncidentsScreen from '../screens/IncidentsScreen';
import ScoreboardScreen from '../screens/ScoreboardScreen';

export const reportScreens = {
  shared: { History: HistoryScreen, Incident: IncidentScreen },
  // A manager has the three reports as tabs.
  sellerOnly: {
    Scoreboard: ScoreboardScreen,
    Activity: ActivityScreen,
    Incidents: IncidentsScreen,
    IncidentEditor: IncidentEditorScreen,
  },
};
