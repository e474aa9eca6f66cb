import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { PendingChangesNotice } from '../../components/submissions/PendingChangesNotice.jsx';
import { spacing } from '../../theme/index.js';

const ACTIONS = [
  { routeName: 'EventEditor', icon: 'plus', labelKey: 'organizer.addEvent' },
  { routeName: 'OrganizerEditor', icon: 'pencil-outline', labelKey: 'common.edit' },
  { routeName: 'Managers', icon: 'account-group-outline', labelKey: 'managers.title' },
];

export function ManagerActions({ organizerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <WrapRow>
        {ACTIONS.map(({ routeName, icon, labelKey }) => (
          <PillButton
            key={routeName}
            icon={icon}
            label={t(labelKey)}
            onPress={() => navigation.navigate(routeName, { organizerId })}
            style={styles.button}
          />
        ))}
      </WrapRow>
      <PendingChangesNotice organizerId={organizerId} targetId={organizerId} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.md } });
