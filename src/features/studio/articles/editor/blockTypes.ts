import Heading from 'lucide-react-native/icons/heading';
import ImageIcon from 'lucide-react-native/icons/image';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Quote from 'lucide-react-native/icons/quote';
import Shirt from 'lucide-react-native/icons/shirt';
import Tag from 'lucide-react-native/icons/tag';

import type { IconComponent } from '@/components/ui/Icon';
import type { BlockValues } from '@/features/studio/articles/editor/articleForm';

export const BLOCK_ICONS: Record<BlockValues['type'], IconComponent> = {
  paragraph: Pilcrow,
  heading: Heading,
  image: ImageIcon,
  quote: Quote,
  tip: Shirt,
  collab: Tag,
};

/** One block of each type, in the order in which the editor offers them. */
export const BLANK_BLOCKS: BlockValues[] = [
  { type: 'paragraph', text: '' },
  { type: 'heading', text: '' },
  { type: 'image', image: null, caption: '' },
  { type: 'quote', text: '', attribution: '' },
  { type: 'tip', text: '' },
  { type: 'collab', collabId: '', collab: null },
];
