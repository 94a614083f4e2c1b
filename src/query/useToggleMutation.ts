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
/** The value that each toggled flag should show, by scope ID. */
const displayedFlags = new Map<string, boolean>();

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

  function patchCache(): void {
    const isOn = displayedFlags.get(scopeId);
    patchEntity<ToggleableEntity>(queryClient, entityId, (entity) => {
      if (entity[flagField] !== !isOn) return {};
      if (!countField) return { [flagField]: isOn };
      return { [flagField]: isOn, [countField]: Number(entity[countField]) + (isOn ? 1 : -1) };
    });
  }

  function displayFlag(isOn: boolean): void {
    displayedFlags.set(scopeId, isOn);
    patchCache();
    // A fetch that is already in flight may restore the previous value.
    for (const query of queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })) {
      void Promise.allSettled([query.promise]).then(patchCache);
    }
  }

  return useWriteMutation({
    mutationKey,
    scope: { id: scopeId },
    mutationFn: saveFlag,
    invalidates,
    onMutate: (isOn) => {
      if (!confirmedFlags.has(scopeId)) confirmedFlags.set(scopeId, !isOn);
      displayFlag(isOn);
    },
    onSuccess: (_response, isOn) => {
      confirmedFlags.set(scopeId, isOn);
      if (isOn) onEnabled?.();
    },
    onSettled: () => {
      const confirmedFlag = confirmedFlags.get(scopeId);
      if (confirmedFlag === undefined || queryClient.isMutating({ mutationKey }) > 1) return;
      confirmedFlags.delete(scopeId);
      displayFlag(confirmedFlag);
    },
  });
}
