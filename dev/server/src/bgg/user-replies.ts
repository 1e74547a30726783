import {
	thingOf,
	typeOf,
	type BggPlay,
	type BggThings,
	type BggUser,
} from "./bgg-data";
import { writeXml } from "./write-xml";

const FLAGS = [
	"own",
	"prevowned",
	"wanttoplay",
	"wanttobuy",
	"wishlist",
	"preordered",
] as const;
const PAGE_SIZE = 100;
const USER_ID = 7;

export function collectionReply(
	things: BggThings,
	user: BggUser,
	query: URLSearchParams,
): string {
	// As on the real site, the default takes in expansions and calls them games.
	const subtype = query.get("subtype") ?? "boardgame";
	const item = user.collection.flatMap((copy, index) => {
		const thing = thingOf(things, copy.id);
		const type = typeOf(thing);
		if (type === query.get("excludesubtype") || !type.startsWith(subtype))
			return [];
		const stats = {
			_minplayers: thing.minPlayers ?? 0,
			_maxplayers: thing.maxPlayers ?? 0,
			_playingtime: thing.minutes ?? 0,
			rating: {
				_value: copy.rating ?? "N/A",
				usersrated: { _value: thing.usersRated ?? 0 },
			},
		};
		return {
			_objecttype: "thing",
			_objectid: thing.id,
			_subtype: subtype,
			_collid: index + 1,
			name: (copy.edition ?? thing).name,
			originalname: copy.edition && thing.name,
			yearpublished: (copy.edition ?? thing).year,
			thumbnail: thing.thumbnail,
			stats: query.get("stats") === "1" ? stats : undefined,
			status: Object.fromEntries(
				FLAGS.map((flag) => [`_${flag}`, Number(copy.flags.includes(flag))]),
			),
			comment: copy.comment,
		};
	});
	return writeXml({ items: { _totalitems: item.length, item } });
}

function describePlay(things: BggThings, play: BggPlay): object {
	const thing = thingOf(things, play.thingId);
	return {
		_id: play.id,
		_date: play.date,
		_quantity: play.quantity ?? 1,
		_length: play.length ?? 0,
		_incomplete: 0,
		_nowinstats: 0,
		_location: play.location ?? "",
		item: {
			_name: thing.name,
			_objecttype: "thing",
			_objectid: thing.id,
			subtypes: { subtype: { _value: typeOf(thing) } },
		},
		comments: play.comments?.replaceAll("&", "&amp;"),
		players: play.players && {
			player: play.players.map((player) => ({
				_userid: player.isUser ? USER_ID : 0,
				_name: player.name ?? "",
				_color: player.color ?? "",
				_score: player.score ?? "",
				_win: Number(player.win ?? false),
			})),
		},
	};
}

export function playsReply(
	things: BggThings,
	user: BggUser,
	page: number,
): string {
	return writeXml({
		plays: {
			_userid: USER_ID,
			_total: user.plays.length,
			_page: page,
			play: user.plays
				.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
				.map((play) => describePlay(things, play)),
		},
	});
}
