import type { Lab } from '../Lab';
import { FILL_DRILL } from './fill';

export const DRILLS: readonly Lab[] = [FILL_DRILL];
