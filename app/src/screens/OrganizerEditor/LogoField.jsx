import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { FieldFrame } from '../../components/forms/FieldFrame.jsx';
import { UploadProgress } from '../../components/forms/UploadProgress.jsx';
import { useField } from '../../components/forms/useField.js';
import { useImagePicker } from '../../components/forms/useImagePicker.js';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { OrganizerLogo } from '../../components/organizers/OrganizerLogo.jsx';
import { api } from '../../data/api/api.js';

/** Uploads a logo as soon as it is picked. The file stays private until the page is approved. */
export function LogoField({ organizerId, onUploadingChange }) {
  const { t } = useTranslation();
  const name = useWatch({ name: 'name' });
  const { value: logoPath, setValue, errorCode, setErrorCode } = useField('logoPath');
  const pickImage = useImagePicker({ isLogo: true, onError: setErrorCode });
  const [uploadLogo, { isLoading }] = api.endpoints.uploadLogo.useMutation();
  const [progress, setProgress] = useState(0);

  async function chooseLogo() {
    const image = await pickImage();
    if (!image) return;

    setProgress(0);
    onUploadingChange(true);
    const { data, error } = await uploadLogo({
      organizerId,
      file: image.formPart,
      onProgress: setProgress,
    });
    onUploadingChange(false);
    if (error) setErrorCode(error.fieldErrors?.file ?? 'uploadFailed');
    else setValue(data.path);
  }

  return (
    <FieldFrame name="logoPath" label={t('field.logoPath')} errorCode={errorCode}>
      <WrapRow>
        <OrganizerLogo organizer={{ name, logoPath }} isUnpublished />
        <PillButton
          label={t('organizerEditor.chooseLogo')}
          isDisabled={isLoading}
          onPress={chooseLogo}
        />
        {logoPath && (
          <RoundButton
            icon="trash-can-outline"
            label={t('organizerEditor.removeLogo')}
            onPress={() => setValue(null)}
          />
        )}
      </WrapRow>
      {isLoading && <UploadProgress progress={progress} />}
    </FieldFrame>
  );
}
