/** In a browser the token lives in an HttpOnly cookie, out of any script's reach. */
export const tokenStore = null;
