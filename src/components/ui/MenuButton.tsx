import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';

interface MenuButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'size' | 'tone' | 'style'
> {
  actions: readonly MenuAction[];
  /** The heading of the menu. */
  title?: string;
  /** The accessible name, "More" by default. */
  label?: string;
}

/** Opens `actions` in a sheet. Renders nothing without an action. */
export function MenuButton({
  actions,
  title,
  label,
  ...buttonProps
}: MenuButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (actions.length === 0) return null;
  return (
    <IconButton
      icon={Ellipsis}
      label={label ?? t('actions.more')}
      onPress={() => showActionMenu({ title, actions })}
      {...buttonProps}
    />
  );
}
