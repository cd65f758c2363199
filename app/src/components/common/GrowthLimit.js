import { createContext } from 'react';

/** The most that large text may grow inside, for controls that lie over a map. */
export const GrowthLimit = createContext(Infinity);
