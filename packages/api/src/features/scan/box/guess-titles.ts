import { sumBy } from "es-toolkit";
import { foldName } from "@lidlift/core/names";
import type { Color } from "./masks";
import type { Reading } from "./read-box";

/** Words that may be the game's name. */
export interface TitleGuess {
	text: string;
	/** From 0 to 1: how large they are printed, and how surely they were read. */
	prominence: number;
}

const MAX_TITLE_LINE_COUNT = 3;
const MAX_COLOR_COUNT = 5;
const MIN_COLOR_DISTANCE = 20;

function isDirectlyAbove(upper: Reading, lower: Reading): boolean {
	const drop = (lower.top + lower.bottom - upper.top - upper.bottom) / 2;
	const taller = Math.max(upper.letterHeight, lower.letterHeight);
	return (
		lower.left < upper.right &&
		upper.left < lower.right &&
		drop > taller * 0.6 &&
		drop < taller * 2.8
	);
}

function extendStack(stack: Reading[], readings: Reading[]): Reading[][] {
	const last = stack.at(-1);
	if (!last || stack.length === MAX_TITLE_LINE_COUNT) return [stack];
	const longer = readings
		.filter((next) => isDirectlyAbove(last, next))
		.flatMap((next) => extendStack([...stack, next], readings));
	return [stack, ...longer];
}

/** Word length outweighs size, because large shapes in the artwork are read as words of one or two letters. */
function getWeight({ letterHeight, confidence, text }: Reading): number {
	const wordLengths = foldName(text)
		.split(" ")
		.map((word) => word.length);
	const longestWordLength = Math.min(Math.max(...wordLengths), 5);
	return Math.sqrt(letterHeight) * (confidence + 30) * longestWordLength ** 2;
}

function getMeanWeight(readings: Reading[]): number {
	return sumBy(readings, getWeight) / readings.length;
}

function hasWord({ text }: Reading): boolean {
	return /[\p{L}\p{N}]{2}/u.test(text);
}

/** Returns each line and each stack of lines as a guess, most prominent first. */
export function guessTitles(readings: Reading[]): TitleGuess[] {
	const lines = readings
		.filter(hasWord)
		.map((reading) => ({ ...reading, text: foldName(reading.text) }));
	const maxWeight = Math.max(...lines.map(getWeight));
	const guesses = lines
		.flatMap((first) => extendStack([first], lines))
		.map((stack) => ({
			text: stack.map((reading) => reading.text).join(" "),
			prominence: getMeanWeight(stack) / maxWeight,
		}))
		.sort((a, b) => b.prominence - a.prominence);
	return guesses.filter(
		({ text }, index) =>
			guesses.findIndex((guess) => guess.text === text) === index,
	);
}

function getColorDistance(a: Color, b: Color): number {
	return Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}

/** Returns the distinct colors of the most prominent readings. A fragment of the title is enough to give its color. */
export function guessTitleColors(readings: Reading[]): Color[] {
	const colors: Color[] = [];
	for (const { color } of readings
		.filter(hasWord)
		.toSorted((a, b) => getWeight(b) - getWeight(a))) {
		const isDistinct = colors.every(
			(other) => getColorDistance(color, other) >= MIN_COLOR_DISTANCE,
		);
		if (isDistinct) colors.push(color);
	}
	return colors.slice(0, MAX_COLOR_COUNT);
}
