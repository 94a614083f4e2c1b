import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/QueryView';
import { SectionEditor } from '@/features/studio/picks/editor/SectionEditor';
import { buildSectionValues } from '@/features/studio/picks/editor/sectionForm';
import { useManagedSectionQuery } from '@/features/studio/picks/queries';

export function EditSectionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useManagedSectionQuery(id);
  return (
    <QueryScreen query={query}>
      {(section) => <SectionEditor defaultValues={buildSectionValues(section)} />}
    </QueryScreen>
  );
}
