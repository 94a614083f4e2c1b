import BadgePercent from 'lucide-react-native/icons/badge-percent';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import Shapes from 'lucide-react-native/icons/shapes';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { PicksSectionKind } from '@/api/generated/types.gen';
import type { IconComponent } from '@/components/ui/Icon';

export const SECTION_KINDS: PicksSectionKind[] = ['banner', 'category', 'discount', 'rising'];

export const SECTION_ICONS: Record<PicksSectionKind, IconComponent> = {
  banner: GalleryHorizontal,
  category: Shapes,
  discount: BadgePercent,
  rising: TrendingUp,
};
