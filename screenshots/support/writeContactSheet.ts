import sharp from 'sharp';

const GAP = 12;
const BACKGROUND_COLOR = '#808080';

/** Joins PNG files into columns, each at most as tall as the tallest image. */
export async function writeContactSheet(imagePaths, outputPath) {
  const sizes = await Promise.all(imagePaths.map((imagePath) => sharp(imagePath).metadata()));
  const sheetHeight = Math.max(...sizes.map(({ height }) => height));
  const layers = [];
  let [left, top, sheetWidth] = [0, 0, 0];
  for (const [index, { width, height }] of sizes.entries()) {
    if (top + height > sheetHeight) [left, top] = [sheetWidth + GAP, 0];
    layers.push({ input: imagePaths[index], left, top });
    top += height + GAP;
    sheetWidth = Math.max(sheetWidth, left + width);
  }
  await sharp({
    create: { width: sheetWidth, height: sheetHeight, channels: 3, background: BACKGROUND_COLOR },
  })
    .composite(layers)
    .png({ compressionLevel: 1 })
    .toFile(outputPath);
}
