import sharp from 'sharp';

const renderSvg = (width, height, content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    ),
  )
    .png()
    .toBuffer();

const GROUND_COLORS = ['#4f7d4a', '#c9a66b', '#37614f', '#8aa05a'];

/** Draws a corner of a circuit from above, in place of a photo. Each `index` gives another view. */
export function renderDemoPhoto(index) {
  const corner = `d="M-200 650H450C850 650 850 250 550 250S500-100 900-200" fill="none" transform="rotate(${index * 70} 600 400)"`;
  return renderSvg(
    1200,
    800,
    `<rect width="1200" height="800" fill="${GROUND_COLORS[index % GROUND_COLORS.length]}"/>
     <path ${corner} stroke="#fff" stroke-width="190"/>
     <path ${corner} stroke="#d7263d" stroke-width="190" stroke-dasharray="36"/>
     <path ${corner} stroke="#33353d" stroke-width="150"/>`,
  );
}

export const renderDemoLogo = backgroundColor =>
  renderSvg(
    512,
    512,
    `<rect width="512" height="512" fill="${backgroundColor}"/>
     <path d="M296 64 136 288h104l-24 160 160-224H272z" fill="#ffb020"/>`,
  );
