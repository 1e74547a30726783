/** The five tabs. `symbol` is the SF Symbol that stands for the icon on iOS. */
export const places = [
	{
		name: "index",
		href: "/",
		label: "Shelf",
		icon: "bookshelf",
		symbol: "books.vertical.fill",
	},
	{
		name: "plays",
		href: "/plays",
		label: "Plays",
		icon: "dice-5",
		symbol: "die.face.5.fill",
	},
	{
		name: "friends",
		href: "/friends",
		label: "Friends",
		icon: "account-multiple",
		symbol: "person.2.fill",
	},
	{
		name: "rules",
		href: "/rules",
		label: "Rules",
		icon: "book-open-page-variant",
		symbol: "book.fill",
	},
	{
		name: "you",
		href: "/you",
		label: "You",
		icon: "account-circle",
		symbol: "person.crop.circle.fill",
	},
] as const;

export type Place = (typeof places)[number];
