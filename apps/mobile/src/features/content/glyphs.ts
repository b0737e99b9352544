import type { Category } from '@consumer-safety/core/content/vocabulary';
import Apple from 'lucide-react-native/icons/apple';
import Building2 from 'lucide-react-native/icons/building';
import Car from 'lucide-react-native/icons/car';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { Glyph } from '../../ui/icon.tsx';

export const CATEGORY_GLYPHS: Record<Category, Glyph> = {
  food: Apple,
  goods: Package,
  medicines: Pill,
  cosmetics: Sparkles,
  devices: Stethoscope,
  vehicles: Car,
  finance: CreditCard,
  online: ShoppingCart,
  health: Hospital,
  education: GraduationCap,
  telecom: Smartphone,
  travel: Plane,
  housing: Building2,
  leisure: Dumbbell,
  other: Shapes,
};
