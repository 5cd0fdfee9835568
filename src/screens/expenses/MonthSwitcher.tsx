import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import IconButton from '../../components/controls/IconButton';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/display/AppText';
import { useAppStore } from '../../context/StoreContext';
import { selectShownMonth } from '../../store/expensesSlice';
import { spacing } from '../../theme/tokens';
import { addMonths, formatMonth, getMonthKey } from '../../utils/dates';

const MAX_TEXT_SCALE = 1.4;

/** The first row of a `Card`: the shown month, with buttons for the previous, next and current month. */
export default function MonthSwitcher() {
  const month = useAppStore(selectShownMonth);
  const currentMonth = useAppStore(state => getMonthKey(state.today));
  const showMonth = useAppStore(state => state.showMonth);
  const title = (
    <AppText
      role="heading"
      variant="itemTitle"
      align="center"
      maxScale={MAX_TEXT_SCALE}
    >
      {formatMonth(month)}
    </AppText>
  );
  return (
    <Row>
      <IconButton
        label="Previous month"
        icon={ChevronLeft}
        onPress={() => showMonth(addMonths(month, -1))}
      />
      <Middle aria-live="polite">
        {month === currentMonth ? (
          title
        ) : (
          <ReturnTarget
            label={`${formatMonth(month)}. Back to this month`}
            onPress={() => showMonth(currentMonth)}
          >
            {title}
            <AppText
              variant="caption"
              color="primary"
              align="center"
              maxScale={MAX_TEXT_SCALE}
            >
              Back to this month
            </AppText>
          </ReturnTarget>
        )}
      </Middle>
      <IconButton
        label="Next month"
        icon={ChevronRight}
        onPress={() => showMonth(addMonths(month, 1))}
      />
    </Row>
  );
}

// The negative margin aligns the arrows, not their touch targets, with the card's padding.
const Row = styled.View`
  flex-direction: row;
  align-items: center;
  margin: -${spacing.md}px -${spacing.md}px -${spacing.sm}px;
`;

const Middle = styled.View`
  flex: 1;
`;

const ReturnTarget = styled(Touchable)`
  justify-content: center;
`;
