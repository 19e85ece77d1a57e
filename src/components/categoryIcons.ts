import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Beef from 'lucide-react-native/icons/beef';
import Carrot from 'lucide-react-native/icons/carrot';
import Croissant from 'lucide-react-native/icons/croissant';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Milk from 'lucide-react-native/icons/milk';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Wine from 'lucide-react-native/icons/wine';
import type { Category } from '../utils/categories';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  produce: Carrot,
  seafood: Fish,
  meat: Beef,
  dairy: Milk,
  bakery: Croissant,
  spice: Flame,
  pantry: Amphora,
  beverage: Wine,
  other: ShoppingBasket,
};
