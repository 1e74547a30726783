import { befriend, catalogGame, shelve } from "../../support/records";

export async function addOwnedGames(person, names: string[]) {
	for (const name of names)
		await shelve(person, await catalogGame(person, name));
}

/** Two signed-in friends, each in their own browser context. */
export async function createFriends(
	newPerson,
	{ anaOwns = [], benOwns = [] }: Record<string, string[]> = {},
) {
	const ana = await newPerson("Ana");
	const ben = await newPerson("Ben");
	await befriend(ana, ben);
	await addOwnedGames(ana, anaOwns);
	await addOwnedGames(ben, benOwns);
	return { ana, ben };
}
