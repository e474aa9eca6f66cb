import { formatFieldLabel, formatFieldValue } from '../../i18n/describeField.js';
import { FieldDiff } from './FieldDiff.jsx';
import { ReviewImages } from './ReviewImages.jsx';

const IMAGE_FIELDS = ['path', 'logoPath'];

/** One field of getReviewContent. It is omitted if it is empty and replaces nothing. */
export function ReviewField({ field, record, publishedRecord, options }) {
  const { t } = options;
  const label = formatFieldLabel(field, options);
  const text = formatFieldValue(field, record, options);
  const publishedText = publishedRecord ? formatFieldValue(field, publishedRecord, options) : text;

  if (text === '' && publishedText === '') return null;
  if (!IMAGE_FIELDS.includes(field))
    return <FieldDiff label={label} text={text} publishedText={publishedText} />;

  const images = publishedRecord
    ? [
        { caption: t('review.publishedLogo'), path: publishedRecord[field] },
        { caption: t('review.newLogo'), path: record[field] },
      ]
    : [{ caption: label, path: record[field] }];
  return <ReviewImages images={images} />;
}
