import { formatEmail, LANGUAGES } from '@amberlap/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { Chips } from '../../components/controls/Chips.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { ExpiredSessionCard } from '../../components/ExpiredSessionCard.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { useScrollProps } from '../../components/layout/useScrollProps.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { SummaryCard } from '../../components/SummaryCard.jsx';
import { selectIsSessionExpired, selectUser } from '../../data/slices/session.js';
import {
  selectHiddenRiderIds,
  selectLanguage,
  settingsChanged,
} from '../../data/slices/settings.js';
import { useScreenQuery } from '../../hooks/queryHooks.js';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.js';
import { refreshUser } from '../../services/accountReads.js';
import { chooseLanguage } from '../../services/language.js';
import { spacing } from '../../theme/index.js';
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
  const isExpired = useSelector(selectIsSessionExpired);
  const hiddenRiderCount = useSelector(selectHiddenRiderIds).length;
  const submissionsQuery = useScreenQuery('getOwnSubmissions');
  const scrollProps = useScrollProps(submissionsQuery);

  // An approved application changes the role, and this tab stays mounted.
  useFocusEffect(
    useCallback(() => {
      dispatch(refreshUser());
    }, [dispatch]),
  );

  return (
    <Screen isTab title={t('tab.Settings')}>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      >
        {user && (
          <InfoRow
            icon="racing-helmet"
            title={user.displayName ?? t('profile.title')}
            subtitle={formatEmail(user.email)}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
        {isExpired && <ExpiredSessionCard />}
        {!user && !isExpired && (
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
              onChange={value => dispatch(chooseLanguage(value))}
            />
          </WrapRow>
        </Section>
        {user && <NotificationSettings />}
        {user && <ContributionSettings user={user} submissions={submissionsQuery.data} />}
        <Section title={t('common.appName')}>
          {hiddenRiderCount > 0 && (
            <InfoRow
              icon="eye-outline"
              title={t('hiddenRiders.showAll')}
              subtitle={t('event.riderCount', { count: hiddenRiderCount })}
              onPress={() => dispatch(settingsChanged({ hiddenRiderIds: [] }))}
            />
          )}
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
