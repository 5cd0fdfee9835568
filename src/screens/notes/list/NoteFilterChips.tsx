import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import Chip from '../../../components/controls/Chip';
import ChipScroller from '../../../components/controls/ChipScroller';
import { useAppStore } from '../../../context/StoreContext';
import { ALL_NOTES, type NoteFilter } from '../../../domain/notes/noteList';
import { useNoteCategories } from '../useNoteCategories';
import { useNoteCategoryColor } from '../useNoteCategoryColor';

function NoteFilterChips({ filter }: { filter: NoteFilter }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const categories = useNoteCategories();
  const getColor = useNoteCategoryColor();
  const setNoteFilter = useAppStore(state => state.setNoteFilter);
  return (
    <ChipScroller>
      <Chip
        label="All"
        isSelected={filter.kind === 'all'}
        onPress={() => setNoteFilter(ALL_NOTES)}
      />
      <Chip
        label="Starred"
        icon={Star}
        isIconFilled
        accentColor={colors.star}
        isSelected={filter.kind === 'starred'}
        onPress={() => setNoteFilter({ kind: 'starred' })}
      />
      {categories.map(({ id, name, colour }) => (
        <Chip
          key={id}
          label={name}
          accentColor={getColor(colour)}
          isSelected={filter.kind === 'category' && filter.categoryId === id}
          onPress={() => setNoteFilter({ kind: 'category', categoryId: id })}
        />
      ))}
      <Chip
        label="Categories"
        accessibilityLabel="Edit categories"
        icon={Pencil}
        onPress={() => navigation.navigate('NoteCategories')}
      />
    </ChipScroller>
  );
}

export default memo(NoteFilterChips);
