import { expect, it } from "vitest";
import { readPlays } from "./read-plays";
import { child, parseXml } from "./xml-element";

function readPlayer(attributes: string) {
	const xml = `<plays userid="7"><play id="1"><players><player ${attributes}/></players></play></plays>`;
	return readPlays(child(parseXml(xml), "plays") ?? {}).records[0]
		?.participants[0];
}

it.each([
	['name="Zo&#195;&#171;"', { name: "Zoë" }],
	['name="Wei&amp;#195;&amp;#159;"', { name: "Weiß" }],
	['name="Gr&#246;&#223;e"', { name: "Größe" }],
	['color="Cats"', { role: "Cats" }],
	['startposition="2"', { turnOrder: 2, isStartPlayer: false }],
	['startposition="Start player"', { role: null, isStartPlayer: true }],
	['userid="9"', { userId: 9 }],
	['new="1"', { isNewPlayer: true }],
])("reads the player attribute %s", (attributes, expected) => {
	expect(readPlayer(attributes)).toMatchObject(expected);
});
