import { describe } from "vitest";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import type { Route } from "@lidlift/core/http/define-route";
import type { Identity } from "@lidlift/dev-server/sign-up";
import { localParts } from "@lidlift/dev-server/stand-ins";
import type { ApiClient } from "@lidlift/sync/api-client";
import { createFakeServer } from "../../fake-server/fake-server";
import type { TestPerson } from "../../support/test-server";
import { useTestServer } from "../../support/use-test-server";

export interface ContractServer {
	visitor: ApiClient;
	mailbox: { codeFor(email: string): string };
	newPerson(who?: string | Partial<Identity>): TestPerson | Promise<TestPerson>;
}

/** Every answer that a person gets must fit its route's shape. */
function checked(server: ContractServer): ContractServer {
	async function newPerson(who?: string | Partial<Identity>) {
		const person = await server.newPerson(who);
		async function call(route: Route, input: never, options: never) {
			const { status, data } = await person.send(route, input, options);
			route.response.parse(status === 204 ? undefined : data);
			return data;
		}
		return { ...person, call } as TestPerson;
	}
	return Object.create(server, { newPerson: { value: newPerson } });
}

/** Runs the same tests against the fake server and the real one, which keeps the fake honest. */
export function describeBothServers(define: (server: ContractServer) => void) {
	describe("the fake server", () => define(checked(createFakeServer())));
	describe("the real server", () => define(checked(useTestServer(localParts))));
}

export async function findGame(person: ApiClient, name: string) {
	const { games } = await person.call(catalogRoutes.searchGames, {
		query: { q: name },
	});
	return games.find((game) => game.name === name)!;
}
