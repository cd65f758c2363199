import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** The adapters that the entry point handed in; see docs/architecture.md. */
export const useDevice = () => useContext(RuntimeContext).device;

export const useClock = () => useContext(RuntimeContext).clock;
