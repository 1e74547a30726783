import { download, unzip } from "../../support/exports";

export async function readArchiveJson(person) {
	const files = await unzip(await download(person, "exportEverything"));
	return JSON.parse(files["lidlift.json"].toString());
}
