/** The billing and suggestion-box services that this build uses. */
export default {};
