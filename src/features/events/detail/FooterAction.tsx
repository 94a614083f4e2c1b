import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/query/online';

type FooterActionProps = Omit<ComponentProps<typeof Button>, 'onPress' | 'disabled'> & {
  /** Without it the button is disabled and only states the status. */
  onPress?: () => unknown;
  caption?: string | null;
};

/** The main button of an event, with its caption. It is disabled offline. */
export function FooterAction({
  onPress,
  caption,
  ...buttonProps
}: FooterActionProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <Button {...buttonProps} disabled={!onPress || !isOnline} onPress={() => onPress?.()} />
      {!!caption && (
        <Text variant="caption" tone="secondary" align="center">
          {caption}
        </Text>
      )}
    </>
  );
}
