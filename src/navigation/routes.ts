import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PageRoutes = {
  Notes: undefined;
  Budget: undefined;
  Expenses: undefined;
};

export type StackRoutes = {
  Pages: NavigatorScreenParams<PageRoutes>;
  NoteViewer: { noteId: string };
  /** Without `noteId`, the editor starts a new note. */
  NoteEditor: { noteId?: string };
  NoteCategories: undefined;
  BudgetCategory: { categoryId: string };
  ExpenseSearch: undefined;
  ExpenseInsights: undefined;
  ExpenseCategories: undefined;
  RecurringExpenses: undefined;
  Settings: undefined;
  Transfer: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
