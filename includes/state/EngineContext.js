import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const EngineContext = createContext(null);

/** Redraws when the selected value, or one of its own fields, changes. */
export const useCrew = selector => useStore(useContext(EngineContext).store, useShallow(selector));

export const useActions = () => useContext(EngineContext).actions;
