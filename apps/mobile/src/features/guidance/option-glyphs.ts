import Banknote from 'lucide-react-native/icons/banknote';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import CreditCard from 'lucide-react-native/icons/credit-card';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Globe from 'lucide-react-native/icons/globe';
import Handshake from 'lucide-react-native/icons/handshake';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Network from 'lucide-react-native/icons/network';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackageX from 'lucide-react-native/icons/package-x';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Glyph } from '../../ui/icon.tsx';

/** By option id. */
const GLYPHS: Record<string, Glyph> = {
  danger: Siren,
  fraud: ShieldAlert,
  cancel: Undo2,
  problem: PackageOpen,
  gym: Dumbbell,
  finance: Landmark,
  'hot-battery': BatteryWarning,
  'swollen-battery': BatteryWarning,
  injury: Flame,
  'food-illness': Utensils,
  treatment: Stethoscope,
  'side-effect': Pill,
  phishing: Phone,
  'fake-seller': PackageX,
  hacking: MessageSquareWarning,
  defect: Wrench,
  'not-delivered': PackageX,
  food: Utensils,
  car: Car,
  leaving: User,
  closed: Lock,
  claim: Shield,
  bank: Landmark,
  insurance: Undo2,
  loan: Banknote,
  investment: TrendingUp,
  'post-finance': Mail,
  telecom: Smartphone,
  ongoing: CalendarClock,
  content: Gamepad2,
  medical: Stethoscope,
  parcel: Truck,
  lease: House,
  privacy: Lock,
  service: Plane,
  'not-consumer': Building2,
  'new-car': Car,
  courier: Truck,
  post: Mail,
  online: ShoppingCart,
  door: DoorOpen,
  phone: Phone,
  shop: Store,
  abroad: Globe,
  private: Handshake,
  plan: CalendarClock,
  'prepaid-plan': CalendarClock,
  'multi-level': User,
  distributor: Network,
  once: Banknote,
  'card-instalments': CreditCard,
  'other-instalments': CalendarClock,
  self: User,
  parent: Users,
};

export function glyphOf(optionId: string): Glyph {
  return GLYPHS[optionId] ?? Ellipsis;
}
