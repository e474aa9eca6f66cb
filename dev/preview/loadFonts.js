import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import interExtraBold from '../../app/src/assets/fonts/Inter-ExtraBold.ttf';
import interRegular from '../../app/src/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../app/src/assets/fonts/Inter-SemiBold.ttf';

const FONT_URLS = {
  'Inter-Regular': interRegular,
  'Inter-SemiBold': interSemiBold,
  'Inter-ExtraBold': interExtraBold,
  MaterialDesignIcons: iconFont,
};

/** Registers the fonts that the native projects bundle. */
export const loadFonts = () =>
  Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
