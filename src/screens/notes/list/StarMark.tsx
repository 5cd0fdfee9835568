import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import AppIcon from '../../../components/display/AppIcon';

function StarMark() {
  const { colors } = useTheme();
  return <AppIcon icon={Star} size="small" color={colors.star} isFilled />;
}

export default memo(StarMark);
