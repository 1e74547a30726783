import { sheetScreenOptions } from "@lidlift/ui/sheet-screen";

/** The stack's first route, and the routes that have options. The router adds all others. */
export const stackScreens = [
	{ name: "(tabs)" },
	{ name: "add-game", options: sheetScreenOptions },
];
