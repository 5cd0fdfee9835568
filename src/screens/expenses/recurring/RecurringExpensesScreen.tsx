import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import EmptyState from '../../../components/display/EmptyState';
import FigurePair from '../../../components/display/FigurePair';
import Card from '../../../components/layout/Card';
import DividedGroup from '../../../components/layout/DividedGroup';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import Section from '../../../components/layout/Section';
import StackHeader from '../../../components/layout/StackHeader';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useAppStore } from '../../../context/StoreContext';
import {
  getAverageMonthlyCost,
  sortByNextDate,
  sumUpcomingOccurrences,
} from '../../../domain/expenses/recurrence';
import { findRecord } from '../../../utils/records';
import { useStyledCategories } from '../categories/useStyledCategories';
import ExpenseSheet from '../form/ExpenseSheet';
import RecurringExpenseRow from './RecurringExpenseRow';

const ADD_LABEL = 'Add repeating expense';

export default function RecurringExpensesScreen() {
  const { openSheet } = useOverlays();
  const rules = useAppStore(state => state.recurringExpenses);
  const today = useAppStore(state => state.today);
  const categories = useStyledCategories();
  const addRule = () => openSheet(<ExpenseSheet initialFrequency="monthly" />);
  return (
    <Screen>
      <StackHeader title="Repeating expenses">
        {rules.length > 0 && (
          <IconButton
            label={ADD_LABEL}
            icon={Plus}
            color="primary"
            onPress={addRule}
          />
        )}
      </StackHeader>
      {rules.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon={Repeat}
            title="Nothing repeats yet"
            message="Enter rent or a subscription once, and it is added every week, month or year."
          >
            <Button label={ADD_LABEL} icon={Plus} onPress={addRule} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <ScrollBody>
          <Card>
            <FigurePair
              figures={[
                {
                  label: 'Monthly average',
                  amount: getAverageMonthlyCost(rules),
                },
                {
                  label: 'Still due this month',
                  amount: sumUpcomingOccurrences(rules, today),
                },
              ]}
            />
          </Card>
          <Section title="Coming up">
            <DividedGroup>
              {sortByNextDate(rules).flatMap(rule => {
                const category = findRecord(categories, rule.categoryId);
                return category ? (
                  <RecurringExpenseRow
                    key={rule.id}
                    rule={rule}
                    category={category}
                  />
                ) : (
                  []
                );
              })}
            </DividedGroup>
          </Section>
        </ScrollBody>
      )}
    </Screen>
  );
}
