import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

interface ToolCardProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** The link to one area on Studio's first screen. */
export function ToolCard({ icon, title, subtitle, onPress }: ToolCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} size={52} iconSize={24} />}
        trailing={<Icon icon={ChevronRight} size={18} tone="secondary" />}
        isCompact
      />
    </Card>
  );
}
