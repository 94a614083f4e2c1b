import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/ui/goBack';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { canEditEvent } from '@/features/studio/events/canEditEvent';
import { EventEditor } from '@/features/studio/events/editor/EventEditor';
import { buildEventValues } from '@/features/studio/events/editor/eventForm';
import { OwnEventScreen } from '@/features/studio/events/OwnEventScreen';
import { useUpdateEventMutation } from '@/features/studio/events/queries';

export function EditEventScreen(): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { mutateAsync: updateEvent } = useUpdateEventMutation(id);
  const title = t('events.edit');
  return (
    <OwnEventScreen id={id} title={title}>
      {(event) =>
        canEditEvent(event) ? (
          <EventEditor
            title={title}
            submitLabel={t('common:actions.save')}
            defaultValues={buildEventValues(event)}
            saveEvent={(body) => updateEvent({ path: { id }, body })}
            onSaved={goBack}
          />
        ) : (
          <Screen title={title}>
            <StateView
              kind="forbidden"
              title={t('events.frozen.title')}
              message={t('events.frozen.message')}
              action={{ label: t('common:actions.goBack'), onPress: goBack }}
            />
          </Screen>
        )
      }
    </OwnEventScreen>
  );
}
