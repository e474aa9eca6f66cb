export const THUMBNAILS_PER_ROW = 3;

const SECTION_KINDS = ['livestream', 'result', 'photo', 'video'];

function splitIntoRows(images) {
  const rows = [];
  for (let firstIndex = 0; firstIndex < images.length; firstIndex += THUMBNAILS_PER_ROW) {
    const rowImages = images.slice(firstIndex, firstIndex + THUMBNAILS_PER_ROW);
    rows.push({ id: rowImages[0].id, images: rowImages, allImages: images, firstIndex });
  }
  return rows;
}

/** Lists, for each kind that has media, `{ sectionKind }`, then `{ images }` rows, then `{ link }`. */
export function buildGalleryItems(media) {
  return SECTION_KINDS.flatMap(kind => {
    const records = media.filter(record => record.kind === kind);
    if (records.length === 0) return [];

    const links = records.filter(record => record.url);
    const allUrls = links.map(link => link.url);
    return [
      { id: kind, sectionKind: kind },
      ...splitIntoRows(records.filter(record => record.path)),
      ...links.map(link => ({ id: link.id, link, allUrls })),
    ];
  });
}
