/** Stand-ins for the billing and suggestion-box services. */
export const testServices = () => ({});
