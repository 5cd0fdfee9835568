import { useMemo, useState } from 'react';
import styled from 'styled-components/native';
import SearchField from '../../../components/fields/SearchField';
import Screen from '../../../components/layout/Screen';
import StackHeader from '../../../components/layout/StackHeader';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useAppStore } from '../../../context/StoreContext';
import {
  buildExpenseSearchIndex,
  searchExpenses,
} from '../../../domain/expenses/search';
import { spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import ExpenseList from '../list/ExpenseList';
import SearchHint from './SearchHint';
import SearchSummary from './SearchSummary';

export default function ExpenseSearchScreen() {
  const { bottomClearance } = useLayout();
  const moneyFormat = useMoneyFormat();
  const expenses = useAppStore(state => state.expenses);
  const categories = useAppStore(state => state.expenseCategories);
  const [query, setQuery] = useState('');
  const index = useMemo(
    () => buildExpenseSearchIndex(expenses, categories),
    [expenses, categories],
  );
  const matches = useMemo(
    () => searchExpenses(index, query, moneyFormat),
    [index, query, moneyFormat],
  );
  return (
    <Screen>
      <StackHeader>
        <FieldFrame>
          <SearchField
            label="Search expenses"
            placeholder="Search"
            value={query}
            onChangeText={setQuery}
            autoFocus
          />
        </FieldFrame>
      </StackHeader>
      <ExpenseList
        expenses={matches}
        contentKey={query}
        bottomPadding={bottomClearance}
        header={
          matches.length > 0 ? (
            <SearchSummary matches={matches} />
          ) : (
            <SearchHint hasQuery={query.trim() !== ''} onSuggest={setQuery} />
          )
        }
      />
    </Screen>
  );
}

const FieldFrame = styled.View`
  flex-grow: 1;
  width: 0;
  margin-right: ${spacing.sm}px;
`;
