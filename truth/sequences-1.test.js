import { testSequences } from './support/play';

testSequences(1, 250);
