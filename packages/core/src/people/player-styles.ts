import { PLAYER_COLORS, type PlayerColor } from "../guests/player-colors";
import type { Library } from "../library";
import { compareText, foldName } from "../names";
import { findAddedPlays } from "../plays/added-plays";
import {
	playerKey,
	profilePlayer,
	seatName,
	type Player,
} from "../plays/seats";
import { getBotIds } from "./bots";
import { listInitials } from "./initials";

export interface PlayerStyle {
	color: PlayerColor;
	initials: string;
}

type StyleSource = Pick<Library, "account" | "guests" | "people" | "plays">;

interface Assignments {
	styles: ReadonlyMap<string, PlayerStyle>;
	lastUses: ReadonlyMap<string, number>;
}

/** A color or pair of initials can be given to a second player once this many plays went without it. */
const REUSE_AFTER_PLAY_COUNT = 50;

function getStyleKey(player: Player): string {
	return playerKey(player) ?? `anonymous:${player.guestName}`;
}

/** All colors, starting from one that depends only on `name`. */
function listColors(name: string): PlayerColor[] {
	const checksum = [...foldName(name)].reduce(
		(sum, character) => sum + character.charCodeAt(0),
		0,
	);
	const start = checksum % PLAYER_COLORS.length;
	return [...PLAYER_COLORS.slice(start), ...PLAYER_COLORS.slice(0, start)];
}

/**
 * Gives each player a color and initials that differ from those in use at their first play.
 * A style depends only on earlier plays, so it is the same on every device and new plays do not change it.
 */
export class PlayerStyleIndex {
	private readonly styles: Map<string, PlayerStyle>;
	/** The `playIndex` at which each color and each pair of initials was last used. */
	private readonly lastUses: Map<string, number>;
	/** As of the newest play, before any player without a play was given a style. */
	private readonly checkpoint: Assignments;
	private readonly source: StyleSource;
	private readonly botIds: ReadonlySet<string>;
	private playIndex: number;

	/** Continues from `previous` if `source` only adds newer plays to it, as saving a play does. */
	constructor(source: StyleSource, previous?: PlayerStyleIndex) {
		this.source = source;
		this.botIds = getBotIds(source);
		const addedPlays = previous?.findAddedPlays(source);
		const checkpoint = addedPlays && previous?.checkpoint;
		const unreadPlays = addedPlays ?? source.plays;
		this.styles = new Map(checkpoint?.styles);
		this.lastUses = new Map(checkpoint?.lastUses);
		this.playIndex = source.plays.length - unreadPlays.length;

		this.getStyle(profilePlayer(source.account.profile.id));
		for (const { participants } of [...unreadPlays].reverse()) {
			const newcomers: Player[] = [];
			for (const player of participants) {
				const style = this.styles.get(getStyleKey(player));
				if (style) this.recordUse(style);
				else newcomers.push(player);
			}
			for (const player of newcomers) this.getStyle(player);
			this.playIndex++;
		}
		this.checkpoint = {
			styles: new Map(this.styles),
			lastUses: new Map(this.lastUses),
		};
		for (const id of [...source.people.keys()].sort(compareText))
			this.getStyle(profilePlayer(id));
	}

	/** A player who has no play yet, as in a draft, is assigned a style by the first call. */
	getStyle(player: Player): PlayerStyle {
		const key = getStyleKey(player);
		let style = this.styles.get(key);
		if (!style) {
			const name = seatName(player, this.source.people);
			style = {
				color: this.findFixedColor(player) ?? this.pickUnused(listColors(name)),
				initials: this.pickUnused(listInitials(name)),
			};
			this.styles.set(key, style);
			this.recordUse(style);
		}
		return style;
	}

	private findAddedPlays(next: StyleSource): Library["plays"] | undefined {
		const { account, guests, people, plays } = this.source;
		const hasSamePlayers =
			next.account.profile.id === account.profile.id &&
			next.guests === guests &&
			next.people === people;
		return hasSamePlayers ? findAddedPlays(plays, next.plays) : undefined;
	}

	private findFixedColor({
		profileId,
		guestId,
		isAnonymous,
	}: Player): PlayerColor | undefined {
		if (profileId === this.source.account.profile.id) return "violet";
		if (isAnonymous || this.botIds.has(guestId ?? "")) return "gray";
		return this.source.guests.get(guestId ?? "")?.color ?? undefined;
	}

	/** The first of `candidates` that is free, or else the least recently used. */
	private pickUnused<Value extends string>(candidates: Value[]): Value {
		const getAge = (value: Value) =>
			Math.min(
				this.playIndex - (this.lastUses.get(value) ?? -Infinity),
				REUSE_AFTER_PLAY_COUNT,
			);
		return candidates.reduce((best, value) =>
			getAge(value) > getAge(best) ? value : best,
		);
	}

	private recordUse({ color, initials }: PlayerStyle): void {
		this.lastUses.set(color, this.playIndex).set(initials, this.playIndex);
	}
}
