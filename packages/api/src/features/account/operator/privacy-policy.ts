import type { Context } from "../../../context";
import { getOidcName } from "../../sign-in/provider-config";
import type { LegalText } from "./render-legal-page";

/** Update this text with any change to what is stored, who can read it, or where it is sent. */
export function getPrivacyPolicy({
	settings,
	answerEngine,
	purchaseVerifier,
}: Context): LegalText {
	const providerNames = [
		settings.APPLE_CLIENT_ID && "Apple",
		getOidcName(settings),
	]
		.filter(Boolean)
		.join(" or ");

	return {
		"In short": [
			"We keep what you put into Lidlift so that it works on all your devices and with the people you choose. Lidlift has no ads, analytics or tracking, and we don't sell your data. You can export it, or delete your account, at any time.",
		],
		"What we store": [
			"Your account: your email address, name, handle and sessions.",
			providerNames &&
				`If you sign in with ${providerNames}: the identifier and tokens that they send us, with any name or picture address in them. We never see your password.`,
			"Your records: games, copies, prices, loans, wishes, ratings, notes, plays, scores, groups, campaigns and challenges, with the places and the names of guests that you type. Lidlift doesn't read your contacts or your device's location.",
			"Your imports: each file's name or BoardGameGeek username, and what it changed, so that you can undo it.",
			"The barcodes that you link to games. Other users' scans rely on them, without showing who linked them.",
			"Your files: photos of plays and covers, without their location data, and rulebooks with your questions and their answers. A photo for a box scan is read on our server and not kept.",
			"Your connections: friends and requests, your household and its membership, blocks, links that you made, game nights with their replies and votes, and your What's new list.",
			purchaseVerifier &&
				"If you buy a membership: the store's receipt and the renewal date. We never see your card.",
			"To limit abuse, we count requests under a keyed hash of your IP or email address. Lidlift's request log has no addresses, searches or notes.",
		],
		"If you have no account": [
			"When you reply to a game night, we store the name that you give, your reply and your votes. Your device keeps a key, so that you can change them. The host and anyone with the night's link can see them, and they are part of the host's export.",
			"A user may also record you by name as a guest in their plays or loans. Ask them, or us, to remove a reply or a name.",
		],
		"Who can see it": [
			"Only you: your email address, ratings, favorites and private notes.",
			"Other users can find your name and handle. Your friend link shows them to anyone who opens it.",
			"Your household: the shared shelf with its copies, loans and cover photos, the wishlist and rulebooks.",
			"Your friends: the games that you own, their covers and tags, and which are for trade or on loan. Someone you tag in a play sees that play, with its notes and photo.",
			"Anyone with a link that you made: that shelf, wishlist or game night, with your name. A night shows its time, place, games and votes, who is coming and who brings each game, also to the friends who are invited. A chat app that you paste a link into may fetch its title and description. You can revoke links in Settings.",
			"Pictures of results and stats are made on your device, and go only where you send them.",
			"Send to BG Stats makes a link to app.bgstatsapp.com that holds the play, with its players' names, scores, place and notes. That site receives them when the link opens in a browser.",
			"We can read the database, and do so only to run the service and to handle reports. A report is mailed to us with the reporter's name and email address, the reason, the reported person and a copy of the reported content.",
		],
		"Other companies": [
			"Our hosting provider runs the server and database, and may log your IP address.",
			"Our mail provider delivers sign-in codes, reports, and game night invitations, changes and cancellations. Each game night mail has a link to unsubscribe.",
			"Catalog covers load straight from BoardGameGeek's image host, cf.geekdo-images.com, or from the host that our catalog names. That host sees your IP address, your kind of device and which covers you load, also when you open a shared link.",
			settings.BGG_API_TOKEN &&
				"Our server sends BoardGameGeek the names and ids of games that are searched for or imported, and the username that you import from. It doesn't say who asked.",
			providerNames &&
				`If you sign in with ${providerNames}, they learn that you use Lidlift.`,
			answerEngine &&
				"To word an answer, an AI service receives your rules question and the matching passages of the rulebook. It doesn't receive your name or address.",
			purchaseVerifier &&
				"We check a membership's receipt with the store that sold it.",
		],
		"On your device": [
			"Lidlift keeps a copy of your records, your drafts and unsent changes, so that it works offline. Signing out removes them. The web app uses cookies only for signing in.",
			"The camera and your photos are used only when you scan or add a picture. Lidlift never records sound.",
		],
		"How long we keep it": [
			"Your records stay until you delete them or your account. A play, guest, group, copy, loan, campaign, challenge or game night that you delete is hidden at once, and erased after 30 days. We keep only its ids, including its game's, and when it was edited, so that an offline device or an import doesn't bring it back. A deleted guest's name stays in the plays and loans that you keep. A game that you take off your shelf keeps its plays, rating, note, tags, copies and loans.",
			"Notifications, and the record of each change that stops it from being applied twice, are deleted after 90 days. A file that you upload to import is deleted once it is imported, or after a day.",
			"Deleting your account erases your profile, records, files and links at once. In other people's plays, your scores stay under “Former player”. A household keeps its shared shelf, and games that you entered stay, without your name, while others use them. We keep a hash of the account's id, so that your other devices know to clear themselves.",
			"Copies stay in our backups until those expire. A report is delivered even if either account is deleted first, and mail that was sent stays with its recipient.",
		],
		"Your rights": [
			"You can correct your records in the app, download them under You → Export, and delete your account under You → Settings → Delete account.",
			"We process your data to give you the service that you asked for, and to keep it safe. Write to us for access, correction or erasure, or to object. You may also complain to your data protection authority.",
		],
	};
}
