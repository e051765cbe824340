import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type LegalPage, useOpenLegalPage } from '../../hooks/useOpenUrl';
import { TextButton } from '../ui';

export function LegalLinks({ pages }: { pages: readonly LegalPage[] }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={styles.links}>
      {pages.map((page) => (
        <TextButton
          key={page}
          role="link"
          variant="footnoteStrong"
          color="textMuted"
          label={t(`legal.${page}`)}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } });
