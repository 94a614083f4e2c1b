import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { WriteEffects } from '@/query/queryClient';

export type WriteMutation<Data, Variables = void> = UseMutationResult<Data, Error, Variables>;

/** `useMutation` for a write. It is refused offline, and a failure shows its message in a toast. */
export function useWriteMutation<
  Data,
  Failure extends Error = Error,
  Variables = void,
  Snapshot = unknown,
>({
  invalidates,
  successMessage,
  showsError,
  ...options
}: UseMutationOptions<Data, Failure, Variables, Snapshot> & WriteEffects): UseMutationResult<
  Data,
  Failure,
  Variables,
  Snapshot
> {
  return useMutation({ ...options, meta: { invalidates, successMessage, showsError } });
}
