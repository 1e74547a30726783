import { foldName } from "@lidlift/core/names";
import { thingOf, typeOf, type BggThing, type BggThings } from "./bgg-data";
import { writeXml } from "./write-xml";

function linkTo({ id, name }: BggThing): object {
	return { _type: "boardgameexpansion", _id: id, _value: name };
}

function describe(things: BggThings, thing: BggThing): object {
	const { id, alternateNames = [], baseIds = [] } = thing;
	return {
		_type: typeOf(thing),
		_id: id,
		thumbnail: thing.thumbnail,
		name: [
			{ _type: "primary", _value: thing.name },
			...alternateNames.map((name) => ({ _type: "alternate", _value: name })),
		],
		yearpublished: { _value: thing.year ?? 0 },
		minplayers: { _value: thing.minPlayers ?? 0 },
		maxplayers: { _value: thing.maxPlayers ?? 0 },
		playingtime: { _value: thing.minutes ?? 0 },
		link: [
			...[...things.values()]
				.filter((other) => other.baseIds?.includes(id))
				.map(linkTo),
			...baseIds.map((baseId) => ({
				...linkTo(thingOf(things, baseId)),
				_inbound: "true",
			})),
		],
		statistics: {
			ratings: {
				usersrated: { _value: thing.usersRated ?? 0 },
				averageweight: { _value: thing.weight ?? 0 },
			},
		},
	};
}

export function thingReply(
	things: BggThings,
	ids: number[],
	withStats: boolean,
): string {
	const item = ids
		.flatMap((id) => things.get(id) ?? [])
		.map((thing) => ({
			...describe(things, thing),
			...(!withStats && { statistics: undefined }),
		}));
	return writeXml({ items: { item } });
}

export function searchReply(things: BggThings, query: string): string {
	const item = [...things.values()].flatMap((thing) => {
		const name = [thing.name, ...(thing.alternateNames ?? [])].find(
			(candidate) => foldName(candidate).includes(foldName(query)),
		);
		if (!name) return [];
		const type = typeOf(thing);
		return (type === "boardgameexpansion" ? ["boardgame", type] : [type]).map(
			(_type) => ({
				_type,
				_id: thing.id,
				name: {
					_type: name === thing.name ? "primary" : "alternate",
					_value: name,
				},
				yearpublished: thing.year ? { _value: thing.year } : undefined,
			}),
		);
	});
	return writeXml({ items: { _total: item.length, item } });
}
