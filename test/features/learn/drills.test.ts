import { DRILLS } from '../../../src/features/learn/content/drills';
import { describeLab } from './describeLab';

for (const drill of DRILLS) describeLab(drill, jest.requireActual(`./answers/drills/${drill.topic}`).ANSWERS);
