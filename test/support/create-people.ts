import { randomBytes } from "node:crypto";
import type { Identity } from "@lidlift/dev-server/sign-up";
import type { TestPerson } from "./test-server";

interface Server {
	newPerson(identity: Partial<Identity>): TestPerson | Promise<TestPerson>;
}

/** Creates `count` accounts with random handles, on the real server or the fake. */
export function createPeople(server: Server, count: number) {
	const handles = Array.from({ length: count }, () =>
		randomBytes(6).toString("hex"),
	);
	return Promise.all(
		handles.map((handle) =>
			server.newPerson({ handle, email: `${handle}@example.com` }),
		),
	);
}
