import { testSequences } from './support/play';

testSequences(2, 250);
