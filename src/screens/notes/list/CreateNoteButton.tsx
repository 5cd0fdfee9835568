import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Button from '../../../components/controls/Button';

export default function CreateNoteButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Create a note"
      icon={Plus}
      onPress={() => navigation.navigate('NoteEditor', {})}
    />
  );
}
