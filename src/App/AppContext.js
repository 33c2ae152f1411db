import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ adapters, managers }`. */
export const AppContext = createContext(null);

export function useAdapters() {
    return useContext(AppContext).adapters;
}

export function useManagers() {
    return useContext(AppContext).managers;
}

/** Subscribes to the store of `managers[managerName]`. `selectState` must return a stable reference. */
export function useManagerState(managerName, selectState) {
    return useStore(useManagers()[managerName].store, selectState);
}
