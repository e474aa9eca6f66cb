import { configureGlobal } from 'fast-check';

// A fixed seed makes property tests repeatable.
configureGlobal({ seed: 3662 });
