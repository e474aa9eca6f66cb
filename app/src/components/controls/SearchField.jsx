import { useTranslation } from 'react-i18next';
import { Searchbar } from 'react-native-paper';
import { createStyleHook, sizes, useColors } from '../../theme/index.js';
import { Icon } from '../Icon.jsx';

const renderSearchIcon = () => <Icon name="magnify" color="textSecondary" />;
const renderClearIcon = () => <Icon name="close" color="textSecondary" />;

export function SearchField({ label, value, ...props }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  return (
    <Searchbar
      value={value}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      aria-label={label}
      searchAccessibilityLabel={t('search.action')}
      clearAccessibilityLabel={t('search.clear')}
      icon={renderSearchIcon}
      clearIcon={value ? renderClearIcon : () => null}
      autoCorrect={false}
      style={styles.searchBar}
      inputStyle={styles.input}
      {...props}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  searchBar: { backgroundColor: colors.surface },
  input: { minHeight: sizes.control, color: colors.text },
}));
