import { LABS } from '../../../src/features/learn/content/labs';
import { describeLab } from './describeLab';

for (const lab of LABS) describeLab(lab, jest.requireActual(`./answers/labs/${lab.id}`).ANSWERS);
