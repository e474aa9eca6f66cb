import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../runtime/RuntimeContext.js';
import { LinkRow } from './LinkRow.jsx';

const PAGE_ICONS = {
  privacy: 'shield-lock-outline',
  terms: 'file-document-outline',
  support: 'lifebuoy',
};

/** Links to the server's privacy policy, terms and support page. */
export function SitePageLinks() {
  const { t, i18n } = useTranslation();
  const { apiUrl } = usePlatform();

  return (
    <View>
      {Object.entries(PAGE_ICONS).map(([name, icon]) => (
        <LinkRow
          key={name}
          icon={icon}
          title={t(`sitePage.${name}`)}
          subtitle={null}
          url={`${apiUrl}/${name}?language=${i18n.language}`}
        />
      ))}
    </View>
  );
}
