import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { FieldFrame } from '../../components/forms/FieldFrame.jsx';
import { useField } from '../../components/forms/useField.js';
import { useImagePicker } from '../../components/forms/useImagePicker.js';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { createStyleHook, radii } from '../../theme/index.js';

export function ImageField() {
  const { t } = useTranslation();
  const { Image } = usePlatform();
  const styles = useStyles();
  const { value: image, setValue, errorCode, setErrorCode } = useField('file');
  const pickImage = useImagePicker({ isLogo: false, onError: setErrorCode });

  async function chooseImage() {
    const pickedImage = await pickImage();
    if (pickedImage) setValue(pickedImage);
  }

  return (
    <FieldFrame label={t('field.image')} errorCode={errorCode}>
      {image && (
        <Image
          uri={image.uri}
          contentFit="contain"
          accessibilityLabel={t('field.image')}
          style={styles.preview}
        />
      )}
      <WrapRow>
        <PillButton icon="image-outline" label={t('media.chooseImage')} onPress={chooseImage} />
        {image && (
          <RoundButton
            icon="trash-can-outline"
            label={t('common.remove')}
            onPress={() => setValue(null)}
          />
        )}
      </WrapRow>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  preview: { aspectRatio: 3 / 2, borderRadius: radii.row, backgroundColor: colors.surface },
}));
