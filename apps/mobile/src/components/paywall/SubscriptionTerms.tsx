import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { MANAGE_SUBSCRIPTION_URL } from '../../services/billing/storeName';
import { spacing } from '../../theme';
import { Card, SectionLabel, Text, TextButton } from '../ui';
import { useStoreTitle } from './useStoreTitle';

/** What both stores' review rules and Article 12-6 of 特定商取引法 require on the last screen before payment. */
const TERM_NAMES = ['price', 'payment', 'start', 'renewal', 'cancellation'] as const;

export function SubscriptionTerms() {
  const { t } = useTranslation('paywall');
  const store = useStoreTitle();
  const openUrl = useOpenUrl();
  return (
    <>
      <SectionLabel>{t('terms.title')}</SectionLabel>
      <Card style={styles.card}>
        <Text variant="caption">{t('terms.optional')}</Text>
        {TERM_NAMES.map((name) => (
          <View key={name} accessible>
            <Text variant="captionStrong">{t(`terms.${name}.label`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`terms.${name}.text`, { store })}
            </Text>
          </View>
        ))}
        <TextButton
          role="link"
          variant="captionStrong"
          icon={ExternalLink}
          label={t('section.manage')}
          onPress={() => openUrl(MANAGE_SUBSCRIPTION_URL)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, paddingBottom: spacing.sm } });
