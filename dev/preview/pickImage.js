function chooseFile() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function cropToSquare(file) {
  const bitmap = await createImageBitmap(file);
  const size = Math.min(bitmap.width, bitmap.height);
  const canvas = new OffscreenCanvas(size, size);
  canvas.getContext('2d').drawImage(bitmap, (size - bitmap.width) / 2, (size - bitmap.height) / 2);
  return canvas.convertToBlob();
}

/** Picks a file in the browser's dialog. A JPEG logo is cropped to its centre. */
export async function pickImage({ isLogo }) {
  const file = await chooseFile();
  if (!file) return { status: 'cancelled' };

  const formPart = isLogo && file.type === 'image/jpeg' ? await cropToSquare(file) : file;
  return { status: 'picked', uri: URL.createObjectURL(formPart), formPart };
}
