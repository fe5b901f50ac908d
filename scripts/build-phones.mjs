// Exports the Android and iOS releases as JavaScript, for the phone tests.
import { buildPhones } from './lib/phone-builds.mjs';

buildPhones();
