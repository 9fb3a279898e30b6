/** A local network with nobody on it. */
export const emptyNetwork = () => ({});
