import { cleanText, parseCoordinate, splitCoordinatePair } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { TextBox } from '../../components/forms/TextBox.jsx';
import { useField } from '../../components/forms/useField.js';
import { Notice } from '../../components/Notice.jsx';
import { isOnMap } from '../../rules/mapCoverage.js';

/** A pair in either field fills both: a pasted one at once, and a typed one when it is complete. */
export function CoordinateFields() {
  const { t } = useTranslation();
  const fields = { lat: useField('lat'), lng: useField('lng') };

  const lat = parseCoordinate(cleanText(fields.lat.value));
  const lng = parseCoordinate(cleanText(fields.lng.value));
  const isOffMap = lat !== null && lng !== null && !isOnMap({ lat, lng });

  function splitPair(text) {
    const texts = splitCoordinatePair(text) ?? {};
    Object.entries(texts).forEach(([name, value]) => fields[name].setValue(value));
  }

  function changeText(name, text) {
    const isKeystroke = text.slice(0, -1) === fields[name].value;
    fields[name].setValue(text);
    if (!isKeystroke) splitPair(text);
  }

  return (
    <>
      {Object.entries(fields).map(([name, { value, errorCode }]) => (
        <TextBox
          key={name}
          name={name}
          label={t(`field.${name}`)}
          hint={name === 'lat' && t('track.coordinateHint')}
          value={value}
          errorCode={errorCode}
          keyboard="signedDecimal"
          onBlur={() => splitPair(value)}
          onChangeText={text => changeText(name, text)}
        />
      ))}
      {isOffMap && (
        <Notice tone="warning" icon="map-marker-question-outline" text={t('track.offMap')} />
      )}
    </>
  );
}
