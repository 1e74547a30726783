/** Words that carry no subject, in a rule or in a question about one. */
export const FILLER_WORDS = `
	a about actually allowed also am an and any anyone anything are arent as at be because been being but by
	can cannot cant could did do does doesnt doing dont during else ever exactly for from had happen happens has have
	having he her here him his how i id if ill im in into is isnt it its ive just legal let may me mean means
	might mine much must my myself not of ok okay on or our ours please possible really shall she should so some
	somebody someone something still supposed than that thats the their theirs them then there theres these they this
	those to us want was we were weve what whats when whenever where whether which while who whom whos whose why will
	with wont would you youre your yours yourself`;

/** Words that most questions and most rules have, and that so count for less. */
export const LIGHT_WORDS = `
	after all already away back bad become before between count different down each every game get go good instead
	make many more need new no now off only other out over own play player put take thing time under up use way work`;

/** Forms that a stemmer can't bring together, each after its plain form. */
export const IRREGULAR_FORMS = `
	begin began begun, break broke broken, bring brought, build built, buy bought, catch caught, choose chose chosen choice,
	deal dealt, dice die, draw drew drawn, feed fed, fight fought, find found, fly flew flies, get got, give gave given,
	go goes going went gone, hide hid hidden, hold held, keep kept, lay laid, lead led, lose lost loss loser, make made,
	move movement, pay paid payment, place placement, run ran, see saw seen, sell sold sale, shoot shot, show shown, sink sank sunk,
	spend spent, stand stood, strike struck, eat ate eaten, wear wore worn, ride rode ridden, fall fell, rise rose risen, lend lent, send sent,
	stick stuck, dig dug, sleep slept, grow grew grown, child children, person people, attack attacker attackers, buy buyer, bid bidder,
	high higher highest, low lower lowest, near nearer nearest, close closer closest, big bigger biggest, large larger largest,
	long longer longest, strong stronger strongest, cheap cheaper cheapest, rich richer richest,
	armor armour, honor honour, favor favour, harbor harbour, center centre, gray grey, laborer labourer labourers,
	 steal stole stolen, take took taken, tell told, thief thieves, throw threw thrown, tie ties tied tying, win won winner winners,
	color colour colours, neighbor neighbour neighbours neighbouring, defend defense defence defender defenders,
	1 one, 2 two, 3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten, 0 zero`;

/** Words in the heading of a section that the base game's rules do not depend on. */
export const SECONDARY_HEADING_WORDS =
	"variant solo optional campaign tip hint strategy example credit index";

/** Replacements in a question, for phrases whose single words would match the wrong passages. */
export const IDIOMS: [RegExp, string][] = [
	[
		/\b(start|begin)s? (the game )?with\b|\b(starting|opening) (hand|money|resources|cards)\b/i,
		"$& setup",
	],
	[/\bat the (start|beginning)\b(?! of (?!the game))/i, "$& setup"],
	[
		/\bwho (goes first|starts|begins|takes the first turn|is the (first|start|starting) player)(?= the game|\W*$)/i,
		"go first setup",
	],
	[/\bhow (do|can) (i|we|you) win(?= the game|\W*$)/i, "win goal"],
	[/\b(i|we|you|they|to) die\b/i, "dead"],
	[/\b(my|your|their|a) go\b/i, "turn"],
	[/\b(is|in|it's|it’s) a draw\b/i, "tie"],
	[/\bno[ -]one\b/i, "nobody"],
	[/\bthrow(s|n|ing)? (\w+ )?(away|out)\b/i, "discard $2"],
	[/\b(straight|right) away\b/i, "immediately"],
	[/\bmore than one\b/i, "several"],
	[/\b(by myself|on my own)\b/i, "solo"],
];

/** One line for each meaning that players and rulebooks have several words for. */
export const SYNONYMS = `
	win, victory, victorious, triumph, prevail
	lose, defeat, beaten, fail
	eliminated, knocked out, fall, fallen, unconscious, downed, out of the game
	tie, tiebreaker, tiebreak, same score, same points, same number, equal, draw game
	points, vp, score, worth, prestige, glory, fame
	goal, objective, object, aim
	majority, most, lead, control
	penalty, minus, negative, lose points, subtract, deduct, fine, forfeit
	extra, additional, bonus, premium, add, reward

	player, person, everyone, everybody
	opponent, other player, another player, rival, enemy
	team, partner, partnership, teammate, ally, alliance, pact, friend, companion
	character, hero, adventurer, investigator, survivor
	bot, ai, automa, dummy, neutral player, virtual player, solo
	solo, alone, solitaire, single player, 1 player
	kid, child, young, junior
	nobody, none

	money, coin, gold, cash, credit, dollar, silver, funds
	income, revenue, salary, wage, tax, production
	buy, purchase, acquire, cost
	recruit, hire, enlist, muster, deploy, reinforce, train
	cost, price, pay, spend, afford, fee
	discount, cheap, reduce, less
	free, no cost, without paying
	trade, swap, exchange, barter, convert
	get, gain, receive, earn, collect, take
	steal, rob, plunder, thief
	give, donate, lend, hand over, share, gift
	loan, borrow, debt, promissory, mortgage
	repay, pay back, pay off, redeem
	bid, auction, offer
	deal, agreement, promise, negotiate, bribe, binding
	sell, sale, cash in
	resource, goods, material, commodity, cargo, ware
	produce, harvest, yield, generate
	feed, eat, food, meal, starve, hungry, upkeep
	spoil, rot, perish, expire, go bad
	store, storage, warehouse, capacity, inventory
	accumulate, pile up, build up, carry over, roll over

	start, begin, first, initial
	go first, start player, first player, first turn, act first
	setup, set up, prepare, preparation, getting ready
	end, finish, game over, final, last
	round, season, year, age, era, epoch, generation, day, night, month, week
	phase, stage
	turn order, clockwise, initiative, go next, player order
	pass, skip, do nothing, drop out, decline, fold
	immediately, instant, instantly, at once
	simultaneous, simultaneously, same time, together
	again, twice, repeat, more than once, second time, several times
	several, multiple, any number, only 1, second
	undo, take back, cancel, change mind
	interrupt, react, reaction, respond, response, negate, cancel
	optional, mandatory, forced, required, compulsory, obliged, refuse
	do action, perform, execute, resolve, carry out, activate, trigger

	limit, maximum, max, cap, high, no more than, at most, above, exceed, excess, surplus, unlimited
	hand limit, hand size
	hold, keep, carry, save, retain
	minimum, least, fewest, low, below
	many, number, amount
	big, large, long
	part, partial, partly, incomplete
	complete, fulfil, fulfill, finish, fill, deliver, satisfy
	unfinished, unfulfilled, incomplete, uncompleted
	missing, lack, short, enough, insufficient
	leftover, remaining, unused, left over, unspent, spare
	same, identical, matching, duplicate
	type, kind, sort, suit, color

	card
	action
	tile
	run out, empty, exhausted, depleted, no more, none left, used up
	refill, replenish, restock, refresh, replace, reset
	shuffle, reshuffle, mix
	deck, pile, stack
	draw, pick up
	mulligan, redraw, redeal
	discard, get rid, dump, toss, drop, abandon, ditch
	remove, trash, destroy, demolish, scrap, tear down, raze, wreck, box
	return, put back, get back, retrieve, recall, take back
	supply, bank, reserve, pool, stock
	market, display, offer, shop, row
	meeple, worker, laborer, villager, peasant, follower, assistant
	piece, pawn, figure, miniature, mini, meeple, standee, guy
	token, marker, chit, counter, cube, disc
	item, equipment, gear, artifact, relic, treasure, loot, stuff
	wild, joker, wildcard, substitute, stand in
	ability, power, effect, skill, privilege, special
	contract, objective, mission, quest, order, task, ticket
	roll, throw, dice
	reroll, re roll, roll again, roll
	secret, hidden, face down, facedown, private, screen, conceal
	reveal, show, face up, faceup, public, flip, turn over, open
	look, see, peek, inspect, examine, check
	rotate, orientation, sideways, flip
	choose, pick, select, decide
	stack, cumulative, combine

	space, spot, square, hex, location, slot, cell
	area, region, territory, zone, province, country, land, district, sector
	room, chamber, hall
	city, town, settlement, village
	road, route, path, track, rail, railway, railroad
	ship, boat, vessel
	water, river, lake, sea, ocean, flood
	wall, obstacle, barrier
	door, gate, doorway
	board, map, mat
	edge, side, border
	place, put, lay
	move, travel, walk, go, step, march, advance
	enter, step into, go into, move into, land
	leave, depart, exit, sail
	cross, through, go over, jump, ford, impassable
	far, distance, range, reach, near, close
	adjacent, next, neighbor, beside, touch, border, connected
	diagonal, orthogonal, corner
	cover, overlap, on top
	occupied, blocked, taken already, same space, same spot, vacant, unoccupied, share
	stop, prevent, block, halt, obstruct, protect
	build, construct, erect
	upgrade, improve, level up, promote
	explore, discover, scout, uncover
	search, loot, scavenge
	teleport, portal, warp
	split, divide, separate

	attack, fight, combat, battle, hit, strike, war
	shoot, ranged, fire, bow, line of sight
	defend, block, protect, shield, armor
	strong, strength, power
	troop, army, unit, soldier, infantry, forces, warrior, men, guy
	horse, cavalry, knight, rider
	cannon, artillery, gun, catapult
	castle, fort, fortress, stronghold, fortification
	monster, enemy, creature, foe, beast, minion, horror, zombie, villain, boss
	damage, wound, hurt, injury, harm
	health, life, hp, hit points, stamina
	fear, panic, terror, dread, stress, sanity
	kill, dead, death, dies, defeat, fallen, casualty, slay
	heal, recover, restore, cure, rest, remove wound, remove damage
	repair, fix, rebuild, mend
	revive, resurrect, respawn, bring back, stand up
	help, assist, support, aid
	retreat, flee, escape, run away, withdraw
	capture, conquer, occupy, seize, take over
	betray, break, traitor, backstab
	surrounded, cut off, encircled, enclosed, isolated
	spawn, appear, summon, come out

	talk, discuss, communicate, tell, say, speak, signal, negotiate, confer
	lie, bluff, truth
	agree, disagree, dispute, vote
	variant, version, mode
	quicker, shorter, short, faster
	easier, harder, difficulty, difficult, easy, hard, challenge, simpler, beginner, first game`;
