import { expect, test } from "vitest";
import { splitName } from "./split-name";

const NAMES = ["Alexander", "Alexandra", "Ana Maria Reyes", "Ana"];

test.each([
	["Alexander", ["Alexander", "…der"]],
	["Alexandra", ["Alexandra", "…dra"]],
	["Ana Maria Reyes", ["Ana", "Maria Reyes"]],
	["Ana", ["Ana"]],
])("splits %s into %j", (name, expected) => {
	expect(splitName(name, NAMES)).toEqual(expected);
});
