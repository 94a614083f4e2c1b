import { useQueryClient, type QueryKey } from '@tanstack/react-query';

import { patchEntity } from '@/query/entities';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

type ToggleableEntity = Record<string, unknown> & { id: string };

interface ToggleOptions {
  entityId: string;
  /** The boolean field that the toggle sets, such as `isLiked`. */
  flagField: string;
  /** A counter that changes with the flag, such as `likeCount`. */
  countField?: string;
  saveFlag: (isOn: boolean) => Promise<unknown>;
  invalidates?: QueryKey[];
  /** Called when the server has confirmed that the flag is on. */
  onEnabled?: () => void;
}

/** The server's latest known value of each flag that has requests pending, by scope ID. */
const confirmedFlags = new Map<string, boolean>();

/**
 * Sets a flag on every cached copy of an entity at once, and then on the server. The requests of
 * one flag run in order. After the last one, the cache takes the value that the server confirmed.
 */
export function useToggleMutation({
  entityId,
  flagField,
  countField,
  saveFlag,
  invalidates,
  onEnabled,
}: ToggleOptions): WriteMutation<unknown, boolean> {
  const queryClient = useQueryClient();
  const scopeId = `${flagField}:${entityId}`;
  const mutationKey = [scopeId];

  function cacheFlag(isOn: boolean): void {
    patchEntity<ToggleableEntity>(queryClient, entityId, (entity) => {
      if (entity[flagField] !== !isOn) return {};
      if (!countField) return { [flagField]: isOn };
      return { [flagField]: isOn, [countField]: Number(entity[countField]) + (isOn ? 1 : -1) };
    });
  }

  return useWriteMutation({
    mutationKey,
    scope: { id: scopeId },
    mutationFn: saveFlag,
    invalidates,
    onMutate: (isOn) => {
      if (!confirmedFlags.has(scopeId)) confirmedFlags.set(scopeId, !isOn);
      cacheFlag(isOn);
    },
    onSuccess: (_response, isOn) => {
      confirmedFlags.set(scopeId, isOn);
      if (isOn) onEnabled?.();
    },
    onSettled: () => {
      const confirmedFlag = confirmedFlags.get(scopeId);
      if (confirmedFlag === undefined || queryClient.isMutating({ mutationKey }) > 1) return;
      confirmedFlags.delete(scopeId);
      cacheFlag(confirmedFlag);
      // A response that is still in flight may hold the previous value.
      void queryClient.refetchQueries({ fetchStatus: 'fetching' });
    },
  });
}
