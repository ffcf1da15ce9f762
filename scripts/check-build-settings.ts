// EAS Build runs this after installing, so that a build without its settings fails before it is compiled.
import { readBuildSettings } from '../src/services/backend/readBuildSettings';

console.log(readBuildSettings());
