import { runExpo } from './run-expo.mts';

runExpo(process.argv.slice(2));
