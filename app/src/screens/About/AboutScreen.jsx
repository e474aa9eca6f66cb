import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { SitePageLinks } from '../../components/SitePageLinks.jsx';
import { SummaryCard } from '../../components/SummaryCard.jsx';
import { spacing } from '../../theme/index.js';
import appPackage from '../../../package.json';

export function AboutScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('about.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <SummaryCard label={t('about.version', { version: appPackage.version })}>
          <AppText variant="display" color="onCard">
            {t('common.appName')}
          </AppText>
          <AppText color="onCardSecondary">{t('about.summary')}</AppText>
        </SummaryCard>
        <SitePageLinks />
        <Section title={t('about.creditsTitle')}>
          <AppText>{t('about.credits')}</AppText>
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
