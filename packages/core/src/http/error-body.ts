import { z } from "zod";

export const errorBody = z.object({
	code: z.string().describe("Identifies the cause, for scripts"),
	message: z.string().describe("Explains the cause, for display"),
});
