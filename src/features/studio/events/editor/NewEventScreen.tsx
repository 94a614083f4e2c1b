import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated/types.gen';
import { CollabParamScreen } from '@/features/collabs/CollabParamScreen';
import { EventEditor } from '@/features/studio/events/editor/EventEditor';
import {
  buildDuplicateValues,
  buildNewEventValues,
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
  const { t } = useTranslation('studio');
  return (
    <CollabParamScreen title={t('events.new')}>
      {(collab) => <NewEventEditor collab={collab} />}
    </CollabParamScreen>
  );
}

function NewEventEditor({ collab }: { collab?: LinkedCollab }): ReactElement {
  const { t } = useTranslation('studio');
  const brand = useManagedBrand();
  const { mutateAsync: createEvent } = useCreateEventMutation();
  const [defaultValues] = useState(() => buildNewEventValues(collab));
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
          defaultValues={buildDuplicateValues(source)}
          saveEvent={(body) => createEvent({ body: { ...body, duplicateOf: id } })}
          onSaved={openDraft}
        />
      )}
    </OwnEventScreen>
  );
}
