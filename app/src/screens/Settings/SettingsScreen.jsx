import { LANGUAGES } from '@amberlap/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { Chips } from '../../components/controls/Chips.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { useScrollProps } from '../../components/layout/useScrollProps.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { SummaryCard } from '../../components/SummaryCard.jsx';
import { useOwnSubmissionsQuery } from '../../data/recordQueries.js';
import { selectUser } from '../../data/slices/session.js';
import { selectLanguage } from '../../data/slices/settings.js';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.js';
import { changeLanguage } from '../../services/language.js';
import { refreshUser } from '../../services/session.js';
import { spacing } from '../../theme/dimensions.js';
import { AccountActions } from './AccountActions.jsx';
import { ContributionSettings } from './ContributionSettings.jsx';
import { NotificationSettings } from './NotificationSettings.jsx';

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const language = useSelector(selectLanguage);
  const submissionsQuery = useOwnSubmissionsQuery();
  const scrollProps = useScrollProps(submissionsQuery);

  // An approved application changes the role, and this tab stays mounted.
  const { refetch: refetchSubmissions } = submissionsQuery;
  useFocusEffect(
    useCallback(() => {
      dispatch(refreshUser());
      refetchSubmissions();
    }, [dispatch, refetchSubmissions]),
  );

  return (
    <Screen isTab title={t('tab.Settings')}>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      >
        {user ? (
          <InfoRow
            icon="racing-helmet"
            title={user.displayName ?? t('profile.title')}
            subtitle={user.email}
            onPress={() => navigation.navigate('Profile')}
          />
        ) : (
          <SummaryCard label={t('myEvents.guestTitle')}>
            <AppText color="onCard">{t('signIn.benefits')}</AppText>
            <PillButton
              variant="accent"
              label={t('signIn.action')}
              onPress={() => navigation.navigate('SignIn')}
            />
          </SummaryCard>
        )}
        <Section title={t('settings.language')}>
          <WrapRow>
            <Chips
              options={LANGUAGE_OPTIONS}
              selection={language}
              onChange={value => dispatch(changeLanguage(value))}
            />
          </WrapRow>
        </Section>
        {user && <NotificationSettings />}
        {user && <ContributionSettings user={user} submissions={submissionsQuery.data} />}
        <Section title={t('common.appName')}>
          <InfoRow
            icon="shield-lock-outline"
            title={t('about.title')}
            subtitle={t('about.subtitle')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
        {user && <AccountActions />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
