import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { type LegalPage, useOpenLegalPage } from '../../hooks/useOpenUrl';
import { Icon, ListCard, ListRow, SectionLabel, Text } from '../ui';

const LEGAL_PAGES: LegalPage[] = ['terms', 'privacy', 'commercial-transactions', 'account-deletion'];

export function AboutSection() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const openLegalPage = useOpenLegalPage();
  return (
    <>
      <SectionLabel>{t('sections.about')}</SectionLabel>
      <ListCard>
        {LEGAL_PAGES.map((page) => (
          <ListRow
            key={page}
            role="link"
            title={t(`common:legal.${page}`)}
            trailing={<Icon icon={ExternalLink} size={18} color="textMuted" />}
            onPress={() => openLegalPage(page)}
          />
        ))}
        <ListRow
          title={t('licenses.title')}
          trailing={<Icon icon={ChevronRight} color="textMuted" />}
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow title={t('version')} trailing={<Text color="textMuted">{Constants.expoConfig?.version}</Text>} />
      </ListCard>
    </>
  );
}
