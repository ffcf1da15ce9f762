import { COTTAGE_FUNCTIONS } from './cottage';
import { LIGHTHOUSE_FUNCTIONS } from './lighthouse';
import { RAINBOW_FUNCTIONS } from './rainbow';

/** The builds of the example packs, by function name. Their covers are rendered from the same commands. */
export const EXAMPLE_FUNCTIONS = { ...COTTAGE_FUNCTIONS, ...LIGHTHOUSE_FUNCTIONS, ...RAINBOW_FUNCTIONS };

export type ExampleFunctionName = keyof typeof EXAMPLE_FUNCTIONS;
