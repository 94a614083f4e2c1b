import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionEditor } from '@/features/studio/picks/editor/SectionEditor';
import { buildNewSectionValues } from '@/features/studio/picks/editor/sectionForm';
import { SECTION_KINDS } from '@/features/studio/picks/sectionKinds';

export function NewSectionScreen(): ReactElement {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = SECTION_KINDS.find((name) => name === params.kind) ?? 'category';
  return <SectionEditor defaultValues={buildNewSectionValues(kind)} />;
}
