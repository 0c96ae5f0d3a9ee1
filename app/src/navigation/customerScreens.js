import CustomerScreen from '../screens/CustomerScreen';
import VisitPlanScreen from '../screens/VisitPlanScreen';

export const customerScreens = {
  shared: { Customer: CustomerScreen },
  sellerOnly: { VisitPlan: VisitPlanScreen },
};
