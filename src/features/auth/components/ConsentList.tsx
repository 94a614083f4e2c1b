import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Divider } from '@/components/ui/Divider';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { openLegalDocument } from '@/features/auth/openLegalDocument';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

export const REQUIRED_CONSENTS = ['age', 'terms', 'privacy'] as const;

type Consent = (typeof REQUIRED_CONSENTS)[number];

interface ConsentListProps {
  consents: Consent[];
  error?: string;
  onChange: (consents: Consent[]) => void;
}

export function ConsentList({ consents, error, onChange }: ConsentListProps): ReactElement {
  const { t } = useTranslation(['auth', 'legal']);
  const styles = useStyles();

  function setConsent(consent: Consent, isGiven: boolean): void {
    const otherConsents = consents.filter((other) => other !== consent);
    onChange(isGiven ? [...otherConsents, consent] : otherConsents);
  }

  return (
    <Field label={t('consent.label')} error={error}>
      <Card style={[styles.card, !!error && styles.invalidCard]}>
        <Checkbox
          label={t('consent.all')}
          value={consents.length === REQUIRED_CONSENTS.length}
          onValueChange={(isGiven) => onChange(isGiven ? [...REQUIRED_CONSENTS] : [])}
        />
        <Divider />
        <View>
          {REQUIRED_CONSENTS.map((consent) => (
            <View key={consent} style={styles.row}>
              <Checkbox
                label={t(`consent.${consent}`)}
                value={consents.includes(consent)}
                onValueChange={(isGiven) => setConsent(consent, isGiven)}
                style={styles.checkbox}
              />
              {consent !== 'age' && (
                <IconButton
                  icon={ChevronRight}
                  tone="secondary"
                  label={t('consent.read', { document: t(`legal:${consent}`) })}
                  onPress={() => openLegalDocument(consent)}
                  style={styles.readButton}
                />
              )}
            </View>
          ))}
        </View>
      </Card>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
  invalidCard: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  readButton: { marginRight: -spacing.md },
}));
