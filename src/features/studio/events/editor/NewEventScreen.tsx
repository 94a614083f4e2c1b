import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { useCollabQuery } from '@/features/collabs/queries';
import { EventEditor } from '@/features/studio/events/editor/EventEditor';
import {
  getDuplicateValues,
  getNewEventValues,
  type LinkedCollab,
} from '@/features/studio/events/editor/eventForm';
import { OwnEventScreen } from '@/features/studio/events/OwnEventScreen';
import { useCreateEventMutation } from '@/features/studio/events/queries';
import { useManagedBrand } from '@/features/studio/shared/useManagedBrand';

function openDraft(event: EventDetail): void {
  router.replace(`/studio/events/${event.id}`);
}

/** `?collabId=` starts the form with that collab. */
export function NewEventScreen(): ReactElement {
  const { collabId } = useLocalSearchParams<{ collabId?: string }>();
  return collabId ? <NewCollabEvent collabId={collabId} /> : <NewEventEditor />;
}

function NewCollabEvent({ collabId }: { collabId: string }): ReactElement {
  const { t } = useTranslation('studio');
  const query = useCollabQuery(collabId);
  return (
    <QueryScreen query={query} title={t('events.new')}>
      {(collab) => <NewEventEditor collab={collab} />}
    </QueryScreen>
  );
}

function NewEventEditor({ collab }: { collab?: LinkedCollab }): ReactElement {
  const { t } = useTranslation('studio');
  const brand = useManagedBrand();
  const { mutateAsync: createEvent } = useCreateEventMutation();
  const [defaultValues] = useState(() => getNewEventValues(collab));
  return (
    <EventEditor
      title={t('events.new')}
      submitLabel={t('saveAndPreview')}
      defaultValues={defaultValues}
      draftName={`new-event-${(collab ?? brand).id}`}
      saveEvent={(body) => createEvent({ body })}
      onSaved={openDraft}
    />
  );
}

export function DuplicateEventScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { mutateAsync: createEvent } = useCreateEventMutation();
  const title = t('events.duplicate.label');
  return (
    <OwnEventScreen id={id} title={title}>
      {(source) => (
        <EventEditor
          title={title}
          submitLabel={t('saveAndPreview')}
          defaultValues={getDuplicateValues(source)}
          saveEvent={(body) => createEvent({ body: { ...body, duplicateOf: id } })}
          onSaved={openDraft}
        />
      )}
    </OwnEventScreen>
  );
}
