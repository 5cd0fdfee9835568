import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../components/controls/Touchable';
import AppIcon from '../components/display/AppIcon';
import { useOverlays } from '../components/overlays/OverlayContext';
import { useBudgetAddAction } from '../screens/budget/useBudgetAddAction';
import ExpenseSheet from '../screens/expenses/form/ExpenseSheet';
import { withOpacity } from '../theme/theme';
import { opacities, radius, sizes, spacing } from '../theme/tokens';

function useAddAction(activePage: string | undefined) {
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const budgetAction = useBudgetAddAction();
  switch (activePage) {
    case 'Budget':
      return budgetAction;
    case 'Expenses':
      return {
        label: 'Add expense',
        onPress: () => openSheet(<ExpenseSheet />),
      };
    default:
      return {
        label: 'Add note',
        onPress: () => navigation.navigate('NoteEditor', {}),
      };
  }
}

/** The central plus button, which creates a record of the active page. */
export default function DockAddButton({
  activePage,
}: {
  activePage: string | undefined;
}) {
  const { colors } = useTheme();
  const { label, onPress } = useAddAction(activePage);
  return (
    <Disc label={label} onPress={onPress}>
      <AppIcon icon={Plus} size="large" color={colors.onPrimary} />
    </Disc>
  );
}

const Disc = styled(Touchable)`
  width: ${sizes.button}px;
  height: ${sizes.button}px;
  margin: 0 ${spacing.xs}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.round}px;
  background-color: ${({ theme }) => theme.colors.primary};
  box-shadow: 0px ${spacing.xs}px ${spacing.lg}px
    ${({ theme }) => withOpacity(theme.colors.primary, 2 * opacities.tint)};
`;
