import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { createOverlayChannel } from '@/components/ui/overlayChannel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

interface ConfirmationOptions {
  /** A question: "Delete this draft?" */
  title: string;
  /** The consequence. */
  message?: string;
  /** The verb of the action: "Delete", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const { setRequest, useRequest } = createOverlayChannel<ConfirmationRequest>();

/** Asks in a sheet. Resolves to true on confirmation, and to false on every other way of closing. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => setRequest({ ...options, resolve }));
}

export function ConfirmationHost(): ReactElement {
  const { t } = useTranslation();
  const request = useRequest();

  // Cancels a request that is replaced or unmounted; this has no effect on a settled promise.
  useEffect(() => (): void => request?.resolve(false), [request]);

  function settleRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <Sheet
      isOpen={request !== null}
      onClose={() => settleRequest(false)}
      title={request?.title ?? ''}
      isHeaderHidden
    >
      {request && (
        <>
          <View style={styles.texts}>
            <Text role="heading" variant="title" align="center">
              {request.title}
            </Text>
            {!!request.message && (
              <Text tone="secondary" align="center">
                {request.message}
              </Text>
            )}
          </View>
          <View style={styles.buttons}>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => settleRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              onPress={() => settleRequest(false)}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.lg },
  buttons: { gap: spacing.sm },
});
