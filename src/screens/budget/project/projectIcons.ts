import type { LucideIcon } from 'lucide-react-native';
import Hammer from 'lucide-react-native/icons/hammer';
import Heart from 'lucide-react-native/icons/heart';
import Plane from 'lucide-react-native/icons/plane';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ProjectType } from '../../../domain/budget/schemas';

export const PROJECT_ICONS: Record<ProjectType, LucideIcon> = {
  wedding: Heart,
  vacation: Plane,
  remodel: Hammer,
  custom: Sparkles,
};
