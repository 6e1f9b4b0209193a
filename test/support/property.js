// Property tests draw the same cases on every run. PROPERTY_SEED picks others.
import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270301), numRuns: 300 });

export { fc };

export const forAll = (...arbitrariesAndCheck) => fc.assert(fc.property(...arbitrariesAndCheck));
