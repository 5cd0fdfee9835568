import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useOverlays } from '../components/overlays/OverlayContext';
import { useAppStore } from '../context/StoreContext';
import StorageNotices from '../screens/backup/StorageNotices';
import BudgetCategoryScreen from '../screens/budget/BudgetCategoryScreen';
import ExpenseCategoriesScreen from '../screens/expenses/categories/ExpenseCategoriesScreen';
import ExpenseInsightsScreen from '../screens/expenses/insights/ExpenseInsightsScreen';
import RecurringExpensesScreen from '../screens/expenses/recurring/RecurringExpensesScreen';
import ExpenseSearchScreen from '../screens/expenses/search/ExpenseSearchScreen';
import NoteCategoriesScreen from '../screens/notes/categories/NoteCategoriesScreen';
import NoteEditorScreen from '../screens/notes/editor/NoteEditorScreen';
import NoteViewerScreen from '../screens/notes/viewer/NoteViewerScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import AppSettingsScreen from '../screens/settings/AppSettingsScreen';
import LicencesScreen from '../screens/settings/LicencesScreen';
import TransferScreen from '../screens/transfer/TransferScreen';
import PageTabs from './PageTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

/** For screens with sideways drags of their own: iOS would treat any of them as Back. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export default function AppStack() {
  const { dismissUndoToast } = useOverlays();
  const dataRevision = useAppStore(state => state.dataRevision);

  // Undo must not write a record of the replaced data into the restored data.
  useEffect(dismissUndoToast, [dismissUndoToast, dataRevision]);

  return (
    <StorageNotices>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Pages" component={PageTabs} />
        <Stack.Screen name="NoteViewer" component={NoteViewerScreen} />
        <Stack.Screen
          name="NoteEditor"
          component={NoteEditorScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen name="NoteCategories" component={NoteCategoriesScreen} />
        <Stack.Screen name="BudgetCategory" component={BudgetCategoryScreen} />
        <Stack.Screen
          name="ExpenseSearch"
          component={ExpenseSearchScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen
          name="ExpenseInsights"
          component={ExpenseInsightsScreen}
        />
        <Stack.Screen
          name="ExpenseCategories"
          component={ExpenseCategoriesScreen}
        />
        <Stack.Screen
          name="RecurringExpenses"
          component={RecurringExpensesScreen}
        />
        <Stack.Screen name="Settings" component={AppSettingsScreen} />
        <Stack.Screen name="Transfer" component={TransferScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </StorageNotices>
  );
}
