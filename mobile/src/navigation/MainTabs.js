import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useAppStore } from "../context/StoreContext";
import { countDueReminders } from "../domain/reminderSchedule";
import Reminders from "../screens/reminders/Reminders";
import { useFirstAlertPrompt } from "../screens/reminders/useFirstAlertPrompt";
import Spending from "../screens/spending/Spending";
import Units from "../screens/units/Units";
import { selectReminders } from "../store/selectors";
import TabBar from "./TabBar";
import { useAlertNavigation } from "./useAlertNavigation";

const Tab = createBottomTabNavigator();

export default function MainTabs() {
  const dueCount = useAppStore((state) => countDueReminders(selectReminders(state), state.today));
  useAlertNavigation();
  useFirstAlertPrompt();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Units" component={Units} />
      <Tab.Screen name="Reminders" component={Reminders} options={{ tabBarBadge: dueCount }} />
      <Tab.Screen name="Spending" component={Spending} />
    </Tab.Navigator>
  );
}
