import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/tokens';

interface ToolCardProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** The link to one area on Studio's first screen. */
export function ToolCard({ icon, title, subtitle, onPress }: ToolCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          <View style={styles.tile}>
            <Icon icon={icon} size={24} tone="accent" />
          </View>
        }
        trailing={<Icon icon={ChevronRight} size={18} tone="secondary" />}
        isCompact
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { padding: 14, borderRadius: radii.thumbnail, backgroundColor: colors.accentMuted },
}));
