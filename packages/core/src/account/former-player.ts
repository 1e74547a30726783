/** Who sits in other people's plays once an account is deleted. */
export const FORMER_PLAYER = "Former player";
