import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import ListRow from '../../../components/controls/ListRow';
import ColorDot from '../../../components/display/ColorDot';
import EmptyState from '../../../components/display/EmptyState';
import DividedGroup from '../../../components/layout/DividedGroup';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import StackHeader from '../../../components/layout/StackHeader';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useAppStore } from '../../../context/StoreContext';
import { groupBy } from '../../../utils/records';
import { formatCount } from '../../../utils/text';
import { useNoteCategories } from '../useNoteCategories';
import { useNoteCategoryColor } from '../useNoteCategoryColor';
import NoteCategorySheet from './NoteCategorySheet';

export default function NoteCategoriesScreen() {
  const categories = useNoteCategories();
  const notes = useAppStore(state => state.notes);
  const getColor = useNoteCategoryColor();
  const { openSheet } = useOverlays();
  const notesByCategoryId = groupBy(notes, note => note.categoryId);
  const hasCategories = categories.length > 0;
  const addCategory = () => openSheet(<NoteCategorySheet />);

  return (
    <Screen>
      <StackHeader title="Note categories">
        {hasCategories && (
          <IconButton
            label="New category"
            icon={Plus}
            color="primary"
            onPress={addCategory}
          />
        )}
      </StackHeader>
      <ScrollBody>
        {hasCategories ? (
          <DividedGroup>
            {categories.map(category => (
              <ListRow
                key={category.id}
                title={category.name}
                value={formatCount(
                  notesByCategoryId.get(category.id)?.length ?? 0,
                  'note',
                )}
                leading={<ColorDot color={getColor(category.colour)} />}
                hasChevron
                onPress={() =>
                  openSheet(<NoteCategorySheet category={category} />)
                }
              />
            ))}
          </DividedGroup>
        ) : (
          <EmptyState
            icon={Tag}
            title="No categories yet"
            message="Group your notes by topic, such as Travel or Recipes."
          >
            <Button label="New category" icon={Plus} onPress={addCategory} />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
