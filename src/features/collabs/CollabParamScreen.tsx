import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { CollabSummary } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { useCollabQuery } from '@/features/collabs/queries';

interface CollabParamScreenProps {
  /** The title while the collab loads. */
  title: string;
  children: (collab: CollabSummary | null) => ReactElement;
}

/** Passes `children` the collab of the route's `?collabId=`, or null without that parameter. */
export function CollabParamScreen(props: CollabParamScreenProps): ReactElement {
  const { collabId } = useLocalSearchParams<{ collabId?: string }>();
  return collabId ? <CollabLoader collabId={collabId} {...props} /> : props.children(null);
}

function CollabLoader({
  collabId,
  ...props
}: CollabParamScreenProps & { collabId: string }): ReactElement {
  const query = useCollabQuery(collabId);
  return <QueryScreen query={query} {...props} />;
}
