import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconComponent } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { createOverlayChannel } from '@/components/ui/overlayChannel';
import { Sheet } from '@/components/ui/Sheet';
import type { Action } from '@/components/ui/types';

export interface MenuAction extends Action {
  icon?: IconComponent;
  subtitle?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuOptions {
  title?: string;
  actions: readonly MenuAction[];
}

const { setRequest, useRequest } = createOverlayChannel<ActionMenuOptions>();

/** Opens the sheet of a "More" button. Choosing an action closes it. */
export function showActionMenu(options: ActionMenuOptions): void {
  setRequest(options);
}

function closeMenu(): void {
  setRequest(null);
}

export function ActionMenuHost(): ReactElement {
  const { t } = useTranslation();
  const request = useRequest();
  const hasTitle = request?.title !== undefined;

  return (
    <Sheet
      isOpen={request !== null}
      onClose={closeMenu}
      title={request?.title ?? t('actions.more')}
      isHeaderHidden={!hasTitle}
    >
      <View>
        {request?.actions.map(({ label, onPress, isDestructive, ...rowProps }, index) => (
          <ListRow
            key={index}
            title={label}
            tone={isDestructive ? 'danger' : 'default'}
            trailing={null}
            onPress={() => {
              closeMenu();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
      {!hasTitle && <Button label={t('actions.cancel')} variant="secondary" onPress={closeMenu} />}
    </Sheet>
  );
}
