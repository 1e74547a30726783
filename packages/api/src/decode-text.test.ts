import iconv from "iconv-lite";
import { expect, it } from "vitest";
import { decodeText } from "./decode-text";

it.each([
	[
		"utf-8",
		"Name,Notes\nOrléans,This is the one that we play with the kids on the weekend\n",
	],
	["windows-1252", "Name;Spieler\nMensch ärgere Dich nicht;2–4\n"],
	["windows-1250", "Nazwa;Gracze\nWsiąść do Pociągu;2-5\nNa skrzydłach;1-5\n"],
	["windows-1251", "Название;Игроки\nКаркассон;2\nКрылья;3\n"],
	["shift_jis", "タイトル,人数\nカタン,4\n宝石の煌き,4\n"],
])("decodes a short %s file", (encoding, text) => {
	expect(decodeText(Buffer.from(iconv.encode(text, encoding)))).toBe(text);
});

it.each(["utf-8", "utf-16le", "utf-16be"])(
	"decodes %s with a byte order mark",
	(encoding) => {
		const text = "Name\nOrléans\n";
		expect(
			decodeText(Buffer.from(iconv.encode(text, encoding, { addBOM: true }))),
		).toBe(text);
	},
);

it.each(["utf-8", "windows-1252"])(
	"decodes %s whose first non-ASCII byte is past 1 MB",
	(encoding) => {
		const text = `Name\n${"Azul\n".repeat(250_000)}Orléans\n`;
		expect(
			decodeText(Buffer.from(iconv.encode(text, encoding))).slice(-8),
		).toBe("Orléans\n");
	},
);
