import { expect, it } from "vitest";
import { assignField } from "./assign-field";

it("moves a non-repeatable field from its previous column", () => {
	expect(assignField(["name", null], 1, "name")).toEqual([null, "name"]);
});

it("keeps a repeatable field in its previous column", () => {
	expect(assignField(["tags", null], 1, "tags")).toEqual(["tags", "tags"]);
});
