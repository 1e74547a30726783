const dark = {
	background: "#131013",
	card: "#1c191d",
	raised: "#29262a",
	line: "#353136",
	text: "#f5f2f5",
	muted: "#a6a0a8",
	/** A fill under white text. As text on the dark ground it is unreadable: use accent. */
	primary: "#6d28d9",
	/** The ground of a chosen chip or row, under accent text. */
	tint: "#241638",
	accent: "#b79cff",
	friend: "#2dd4bf",
	win: "#fbbf24",
	danger: "#f87171",
	white: "#ffffff",
};

export type Colors = typeof dark;
export type Tone = keyof Colors;

const light: Colors = {
	background: "#faf8fb",
	card: "#ffffff",
	raised: "#efebf1",
	line: "#ddd7e0",
	text: "#1a161b",
	muted: "#635d66",
	primary: "#6d28d9",
	tint: "#e9dff8",
	accent: "#6d28d9",
	friend: "#0f766e",
	win: "#92400e",
	danger: "#b91c1c",
	white: "#ffffff",
};

export const colors = { dark, light };
export type Scheme = keyof typeof colors;

/** Fills for avatars and charts, the same in both schemes. Text on them is `colors.dark.background`. */
export const playerColors = {
	violet: dark.accent,
	gray: dark.muted,
	teal: dark.friend,
	orange: "#fb923c",
	pink: "#f472b6",
	blue: "#60a5fa",
	lime: "#a3e635",
	red: "#f65f5f",
	ice: "#bae6fd",
	yellow: "#fde047",
	green: "#22b558",
	sand: "#d6b98c",
};
