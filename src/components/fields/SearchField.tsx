import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import { radius, sizes, spacing } from '../../theme/tokens';
import IconButton from '../controls/IconButton';
import AppIcon from '../display/AppIcon';
import AppTextInput from './AppTextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export default function SearchField({
  label,
  placeholder = label,
  ...inputProps
}: SearchFieldProps) {
  return (
    <Pill>
      <AppIcon icon={Search} />
      <Input
        {...inputProps}
        label={label}
        placeholder={placeholder}
        variant="body"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {inputProps.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Pill>
  );
}

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: 0 ${spacing.xs}px 0 ${spacing.lg}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme }) => theme.colors.surfaceHigh};
`;

const Input = styled(AppTextInput)`
  flex: 1;
  min-width: 0;
  min-height: ${sizes.touchTarget}px;
`;
