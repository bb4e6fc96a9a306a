import * as fc from 'fast-check';

// A fixed seed makes every property test generate the same cases on every run.
fc.configureGlobal({ seed: 19990503 });
