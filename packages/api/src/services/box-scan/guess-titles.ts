import { foldName } from "@lidlift/core/names";
import type { Reading } from "./read-box";

/** Words that may be the game's name. */
export interface TitleGuess {
	text: string;
	/** From 0 to 1: how large they are printed, and how surely they were read. */
	prominence: number;
}

const MOST_LINES_IN_TITLE = 3;

function standsUnder(upper: Reading, lower: Reading): boolean {
	const drop = (lower.top + lower.bottom - upper.top - upper.bottom) / 2;
	const taller = Math.max(upper.letterHeight, lower.letterHeight);
	return (
		lower.left < upper.right &&
		upper.left < lower.right &&
		drop > taller * 0.6 &&
		drop < taller * 2.8
	);
}

function stacksFrom(stack: Reading[], readings: Reading[]): Reading[][] {
	const last = stack.at(-1);
	if (!last || stack.length === MOST_LINES_IN_TITLE) return [stack];
	const longer = readings
		.filter((next) => standsUnder(last, next))
		.flatMap((next) => stacksFrom([...stack, next], readings));
	return [stack, ...longer];
}

function weightOf({ letterHeight, confidence, text }: Reading): number {
	// Artwork reads as a letter or two, and seldom surely.
	return letterHeight * (confidence + 30) * Math.min(text.length, 5);
}

/** Each line, and each stack of lines, the most prominent first. */
export function guessTitles(readings: Reading[]): TitleGuess[] {
	const worded = readings
		.map((reading) => ({ ...reading, text: foldName(reading.text) }))
		.filter((reading) => /[\p{L}\p{N}]{2}/u.test(reading.text));
	const heaviest = Math.max(...worded.map(weightOf));
	const guesses = worded
		.flatMap((first) => stacksFrom([first], worded))
		.map((stack) => ({
			text: stack.map((reading) => reading.text).join(" "),
			prominence: Math.max(...stack.map(weightOf)) / heaviest,
		}))
		.sort((a, b) => b.prominence - a.prominence);
	return guesses.filter(
		({ text }, at) => guesses.findIndex((guess) => guess.text === text) === at,
	);
}
