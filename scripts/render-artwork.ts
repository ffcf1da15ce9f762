import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import type { RgbaImage } from '../src/core/art';
import { BRAND_IMAGES } from './artwork/brandImages';
import { renderSceneFile } from './artwork/renderSceneFile';

const SCENE_DIRECTORY = 'scripts/artwork/scenes';
const SCENE_EXTENSION = '.mcfunction';

/** Renders the scenes and brand images in `requestedNames`, or all of them when it is empty. */
async function renderArtwork(requestedNames: readonly string[]): Promise<void> {
  const sceneNames = (await readdir(SCENE_DIRECTORY, { recursive: true }))
    .filter((fileName) => fileName.endsWith(SCENE_EXTENSION))
    .map((fileName) => fileName.slice(0, -SCENE_EXTENSION.length));

  for (const name of requestedNames.length > 0 ? requestedNames : [...sceneNames, ...BRAND_IMAGES.keys()]) {
    const renderBrandImage = BRAND_IMAGES.get(name);
    if (renderBrandImage) {
      const png = await openImage(renderBrandImage());
      await writeAsset(`assets/brand/${name}.png`, png.png({ compressionLevel: 9, adaptiveFiltering: true }));
    } else {
      const text = await readFile(path.join(SCENE_DIRECTORY, name + SCENE_EXTENSION), 'utf8');
      const webp = await openImage(renderSceneFile(text));
      await writeAsset(`assets/artwork/${name}.webp`, webp.webp({ quality: 84, smartSubsample: true }));
    }
  }
}

/** Drops an unused alpha channel, which the App Store refuses in an icon. */
async function openImage({ width, height, data }: RgbaImage): Promise<Sharp> {
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return (await image.stats()).isOpaque ? image.removeAlpha() : image;
}

async function writeAsset(outputPath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  const { size } = await image.toFile(outputPath);
  console.log(`${outputPath}: ${Math.round(size / 1024)} KB`);
}

void renderArtwork(process.argv.slice(2));
