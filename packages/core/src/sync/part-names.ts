/** Apart from the zod shapes, so that reading the cached shelf does not load them. */
export const PART_NAMES = [
	"account",
	"shelf",
	"personal",
	"games",
	"people",
] as const;
