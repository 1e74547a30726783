import {
	defineCollection,
	type RecordOf,
} from "../collections/define-collection";
import { shortText } from "../field-schemas";
import { party } from "./party-schema";

export const groups = defineCollection({
	name: "groups",
	recordName: "Group",
	path: "/groups",
	scope: "profile",
	key: "id",
	createSchema: () => party.extend({ name: shortText("A group's name") }),
	defaults: { profileIds: [], guestIds: [] },
	references: { profileIds: "people", guestIds: "guests" },
	describeRecord: ({ name }) => `the group ${name}`,
});

export type Group = RecordOf<typeof groups>;
