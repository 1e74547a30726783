/** The colors that friends and guests can have. Violet is reserved for the viewer, and gray for bots and anonymous players. */
export const PLAYER_COLORS = [
	"teal",
	"orange",
	"pink",
	"blue",
	"lime",
	"red",
	"ice",
	"yellow",
	"green",
	"sand",
] as const;

export type PlayerColor = (typeof PLAYER_COLORS)[number] | "violet" | "gray";
