/** Where a provider's sign-in ends on a phone. The scheme is the one in app.json. */
export const APP_RETURN_URL = "lidlift://sign-in";

/** The `error` that the person comes back with when the provider has not verified their address. */
export const UNVERIFIED_ADDRESS = "unverified_address";
