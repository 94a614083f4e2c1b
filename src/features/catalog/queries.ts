import { useEffect } from 'react';

import { recordCollabViewMutation } from '@/api/generated/@tanstack/react-query.gen';
import { deleteCollabReminder, setCollabReminder } from '@/api/generated/sdk.gen';
import { usePushPrompt } from '@/features/push/usePushPrompt';
import { useToggleMutation } from '@/query/useToggleMutation';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

/** Records one view per mount. A view that cannot be sent is dropped. */
export function useRecordCollabView(id: string): void {
  const { mutate: recordView } = useWriteMutation({
    ...recordCollabViewMutation(),
    showsError: false,
  });
  useEffect(() => recordView({ path: { id } }), [id, recordView]);
}

export function useReminderMutation(id: string): WriteMutation<unknown, boolean> {
  const promptForPush = usePushPrompt();
  return useToggleMutation({
    entityId: id,
    flagField: 'hasReminder',
    saveFlag: (isOn) => (isOn ? setCollabReminder : deleteCollabReminder)({ path: { id } }),
    onEnabled: () => promptForPush('reminder'),
  });
}
