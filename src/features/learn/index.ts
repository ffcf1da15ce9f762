export { LabScreen } from './lab/LabScreen';
export { LearnScreen } from './overview/LearnScreen';
export { NextLabCard } from './overview/NextLabCard';
