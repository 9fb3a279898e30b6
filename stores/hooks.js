import { createContext, use } from "react";
import { useStore } from "zustand";

export const StoresContext = createContext(null);

export const useStores = () => use(StoresContext);

export const useSettings = (selector) => useStore(useStores().settings, selector);

export const useTeams = (selector) => useStore(useStores().teams, selector);

export const useGame = (selector) => useStore(useStores().game, selector);

export const usePairing = (selector) => useStore(useStores().pairing, selector);

export const useComparison = (selector) => useStore(useStores().comparison, selector);

export const usePurchases = (selector) => useStore(useStores().purchases, selector);

export const useSuggestions = (selector) => useStore(useStores().suggestions, selector);
