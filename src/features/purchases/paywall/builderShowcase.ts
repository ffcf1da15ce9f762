import { msg } from '@lingui/core/macro';
import chestCover from '../../../../assets/artwork/builders/chest.webp';
import demolitionCover from '../../../../assets/artwork/builders/demolition.webp';
import houseCover from '../../../../assets/artwork/builders/house.webp';
import imageCover from '../../../../assets/artwork/builders/image.webp';

/** What each builder makes. The covers are 3:2. */
export const BUILDER_SHOWCASE = {
  house: { title: msg`House`, description: msg`Houses and towers, up to 32 floors.`, cover: houseCover },
  image: {
    title: msg`Image to Build`,
    description: msg`Turn a photo into a block statue.`,
    cover: imageCover,
  },
  chest: { title: msg`Chest`, description: msg`Fill a chest with loot, slot by slot.`, cover: chestCover },
  demolition: {
    title: msg`Demolition`,
    description: msg`Hide TNT in a build and set the fuse.`,
    cover: demolitionCover,
  },
} as const;
