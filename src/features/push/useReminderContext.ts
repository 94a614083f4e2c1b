import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ReminderContext } from '@/features/push/deviceReminders';
import { useUserStorage } from '@/query/useStoredValue';
import { useServices } from '@/services/ServicesContext';

export function useReminderContext(): ReminderContext {
  const { push } = useServices();
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  // Effects depend on its identity, so it does not rely on the compiler's cache.
  return useMemo(() => ({ push, storage, queryClient }), [push, storage, queryClient]);
}
