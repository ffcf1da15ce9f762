import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import blossom from '../../../../assets/artwork/backdrops/blossom.webp';
import cave from '../../../../assets/artwork/backdrops/cave.webp';
import city from '../../../../assets/artwork/backdrops/city.webp';
import desert from '../../../../assets/artwork/backdrops/desert.webp';
import forest from '../../../../assets/artwork/backdrops/forest.webp';
import lagoon from '../../../../assets/artwork/backdrops/lagoon.webp';
import meadow from '../../../../assets/artwork/backdrops/meadow.webp';
import night from '../../../../assets/artwork/backdrops/night.webp';
import snow from '../../../../assets/artwork/backdrops/snow.webp';
import space from '../../../../assets/artwork/backdrops/space.webp';
import sunset from '../../../../assets/artwork/backdrops/sunset.webp';
import volcano from '../../../../assets/artwork/backdrops/volcano.webp';
import astronaut from '../../../../assets/artwork/characters/astronaut.webp';
import builder from '../../../../assets/artwork/characters/builder.webp';
import diver from '../../../../assets/artwork/characters/diver.webp';
import explorer from '../../../../assets/artwork/characters/explorer.webp';
import knight from '../../../../assets/artwork/characters/knight.webp';
import ranger from '../../../../assets/artwork/characters/ranger.webp';
import robot from '../../../../assets/artwork/characters/robot.webp';
import wizard from '../../../../assets/artwork/characters/wizard.webp';
import type { BackdropName, CharacterLookName } from '../../../core/art';

export interface AppearanceOption {
  readonly label: MessageDescriptor;
  readonly image: number;
}

export const BACKDROP_OPTIONS: Readonly<Record<BackdropName, AppearanceOption>> = {
  meadow: { label: msg`Meadow`, image: meadow },
  sunset: { label: msg`Sunset`, image: sunset },
  night: { label: msg`Night`, image: night },
  lagoon: { label: msg`Lagoon`, image: lagoon },
  desert: { label: msg`Desert`, image: desert },
  snow: { label: msg`Snow`, image: snow },
  blossom: { label: msg`Blossom`, image: blossom },
  forest: { label: msg`Forest`, image: forest },
  volcano: { label: msg`Volcano`, image: volcano },
  space: { label: msg`Outer space`, image: space },
  cave: { label: msg`Cave`, image: cave },
  city: { label: msg`City`, image: city },
};

export const LOOK_OPTIONS: Readonly<Record<CharacterLookName, AppearanceOption>> = {
  explorer: { label: msg({ message: 'Explorer', context: 'A person' }), image: explorer },
  builder: { label: msg({ message: 'Builder', context: 'A person' }), image: builder },
  ranger: { label: msg`Ranger`, image: ranger },
  wizard: { label: msg({ message: 'Wizard', context: 'A person' }), image: wizard },
  astronaut: { label: msg`Astronaut`, image: astronaut },
  knight: { label: msg`Knight`, image: knight },
  diver: { label: msg`Diver`, image: diver },
  robot: { label: msg`Robot`, image: robot },
};
