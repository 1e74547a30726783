import { z } from "zod";
import { idParams, shortText } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { household } from "./schemas";

/** As people type or paste it: in either case, with or without its dash. */
export const inviteCode = shortText("The invite code").overwrite((text) =>
	text.toUpperCase().replace(/[\s-]/g, ""),
);

/** False keeps the person's own games aside, off the shared shelf. */
const bringGames = z.boolean().default(true);

export const householdRoutes = {
	createHousehold: defineRoute({
		method: "post",
		path: "/households",
		summary: "Start a household",
		status: 201,
		body: z.object({ bringGames }),
		response: household,
	}),
	joinHousehold: defineRoute({
		method: "post",
		path: "/households/join",
		summary: "Join a household with its invite code",
		body: z.object({ code: inviteCode, bringGames }),
		response: household,
	}),
	leaveHousehold: defineRoute({
		method: "post",
		path: "/households/leave",
		summary:
			"Leave your household with your games, and replace its invite code",
		response: household,
	}),
	renewInvite: defineRoute({
		method: "post",
		path: "/households/invite",
		summary: "As the owner, replace the invite code",
		response: household,
	}),
	removeMember: defineRoute({
		method: "delete",
		path: "/households/members/:id",
		summary: "As the owner, remove a member and replace the invite code",
		params: idParams,
		response: household,
	}),
};
