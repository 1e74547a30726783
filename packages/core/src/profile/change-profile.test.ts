import { expect, test } from "vitest";
import { changeProfileNames } from "./change-profile";

test.each([{ handle: "ana" }, { displayName: "Ana" }])(
	"rejects %o for a new profile",
	(changes) => {
		expect(() => changeProfileNames(null, changes)).toThrow(
			"needs a name and a handle",
		);
	},
);
