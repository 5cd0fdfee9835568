import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BudgetScreen from '../screens/budget/BudgetScreen';
import ExpensesScreen from '../screens/expenses/month/ExpensesScreen';
import NotesScreen from '../screens/notes/list/NotesScreen';
import Dock from './Dock';
import type { PageRoutes } from './routes';

const Tabs = createBottomTabNavigator<PageRoutes>();

export default function PageTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <Dock {...props} />}
    >
      <Tabs.Screen name="Notes" component={NotesScreen} />
      <Tabs.Screen name="Budget" component={BudgetScreen} />
      <Tabs.Screen name="Expenses" component={ExpensesScreen} />
    </Tabs.Navigator>
  );
}
