import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Collab } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { useCollabQuery } from '@/features/collabs/queries';

interface CollabParamScreenProps {
  /** The title while the collab loads. */
  title: string;
  children: (collab?: Collab) => ReactElement;
}

/** Passes `children` the collab of the route's `?collabId=`, if it has that parameter. */
export function CollabParamScreen(props: CollabParamScreenProps): ReactElement {
  const { collabId } = useLocalSearchParams<{ collabId?: string }>();
  return collabId ? <CollabLoader collabId={collabId} {...props} /> : props.children();
}

function CollabLoader({
  collabId,
  ...props
}: CollabParamScreenProps & { collabId: string }): ReactElement {
  const query = useCollabQuery(collabId);
  return <QueryScreen query={query} {...props} />;
}
