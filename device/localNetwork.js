/** Sockets and discovery, as the pairing store takes them. */
export default {};
