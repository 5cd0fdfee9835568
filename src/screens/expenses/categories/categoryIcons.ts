import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Film from 'lucide-react-native/icons/film';
import Fuel from 'lucide-react-native/icons/fuel';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import Receipt from 'lucide-react-native/icons/receipt';
import Scissors from 'lucide-react-native/icons/scissors';
import Shapes from 'lucide-react-native/icons/shapes';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

export const DEFAULT_ICON_NAME = 'shapes';

/** `name` is stored in the category; `label` is read by screen readers. */
export const CATEGORY_ICONS = [
  { name: 'utensils', label: 'Cutlery', icon: Utensils },
  { name: 'shopping-cart', label: 'Groceries', icon: ShoppingCart },
  { name: 'coffee', label: 'Coffee', icon: Coffee },
  { name: 'wine', label: 'Drinks', icon: Wine },
  { name: 'bus', label: 'Bus', icon: Bus },
  { name: 'train-front', label: 'Train', icon: TrainFront },
  { name: 'car', label: 'Car', icon: Car },
  { name: 'fuel', label: 'Fuel', icon: Fuel },
  { name: 'bike', label: 'Bicycle', icon: Bike },
  { name: 'plane', label: 'Plane', icon: Plane },
  { name: 'shopping-bag', label: 'Shopping bag', icon: ShoppingBag },
  { name: 'shirt', label: 'Clothes', icon: Shirt },
  { name: 'gift', label: 'Gift', icon: Gift },
  { name: 'receipt', label: 'Receipt', icon: Receipt },
  { name: 'house', label: 'House', icon: House },
  { name: 'zap', label: 'Electricity', icon: Zap },
  { name: 'wifi', label: 'Internet', icon: Wifi },
  { name: 'smartphone', label: 'Phone', icon: Smartphone },
  { name: 'wrench', label: 'Repairs', icon: Wrench },
  { name: 'shield', label: 'Insurance', icon: Shield },
  { name: 'heart-pulse', label: 'Health', icon: HeartPulse },
  { name: 'dumbbell', label: 'Sport', icon: Dumbbell },
  { name: 'scissors', label: 'Haircut', icon: Scissors },
  { name: 'baby', label: 'Baby', icon: Baby },
  { name: 'paw-print', label: 'Pets', icon: PawPrint },
  { name: 'graduation-cap', label: 'Education', icon: GraduationCap },
  { name: 'film', label: 'Film', icon: Film },
  { name: 'briefcase', label: 'Work', icon: Briefcase },
  { name: 'piggy-bank', label: 'Savings', icon: PiggyBank },
  { name: 'shapes', label: 'Shapes', icon: Shapes },
];

/** Returns the default icon if `iconName` is unknown, as it can be in restored data. */
export function getCategoryIcon(iconName: string): LucideIcon {
  return CATEGORY_ICONS.find(({ name }) => name === iconName)?.icon ?? Shapes;
}
