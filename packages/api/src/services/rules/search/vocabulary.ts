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
	bad become count game get go good make many more need new no now other own play player
	take thing time use way work`;

/** Forms that a stemmer can't bring together, each after its plain form. */
export const IRREGULAR_FORMS = `
	begin began begun, break broke broken, bring brought, build built, buy bought, catch caught, choose chose chosen choice,
	deal dealt, dice die, draw drew drawn, feed fed, fight fought, find found, fly flew flies, get got, give gave given,
	go goes going went gone, hide hid hidden, hold held, keep kept, lay laid, lead led, lose lost loss loser, make made,
	move movement, pay paid payment, place placement, run ran, see saw seen, sell sold sale, shoot shot, show shown, sink sank sunk,
	spend spent, steal stole stolen, take took taken, tell told, thief thieves, throw threw thrown, tie ties tied tying, win won winner winners,
	color colour colours, neighbor neighbour neighbours neighbouring, defend defense defence,
	1 one, 2 two, 3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten, 0 zero`;

/** Players' turns of phrase whose single words would mislead. */
export const IDIOMS: [RegExp, string][] = [
	[
		/\b(start|begin)s? with\b|\b(starting|opening) (hand|money|resources)\b/i,
		"$& setup",
	],
	[/\b(i|we|you|they|to) die\b/i, "dead"],
	[/\b(my|your|their|a) go\b/i, "turn"],
];

/** One line for each thing that players and rulebooks have several words for. */
export const SYNONYMS = `
	win, victory, victorious
	lose, defeat, eliminated, knocked out
	tie, tiebreaker, tiebreak, same score, same points, equal, draw game
	points, vp, score, worth, prestige, glory, fame
	money, coin, gold, cash, credit, dollar, silver, funds
	buy, purchase, acquire, recruit, hire
	cost, price, pay, spend, afford, fee
	trade, swap, exchange, barter, convert
	get, gain, receive, earn, collect, take
	steal, rob, plunder
	give, donate, lend, hand over, share
	start, begin, first, initial
	go first, start player, first player, first turn
	setup, set up, prepare, getting ready
	end, finish, game over, final, last
	round, season, year, age, era, epoch, generation
	turn order, clockwise, initiative, go next
	pass, skip, do nothing, forfeit
	limit, maximum, max, cap, highest, no more than, above, exceed
	hand limit, hand size, hold, keep
	minimum, least, fewest, lowest
	many, number, amount
	run out, empty, exhausted, depleted, no more, none left, used up
	refill, replenish, restock, refresh, replace
	shuffle, reshuffle, mix
	deck, pile, stack
	draw, pick up
	discard, throw away, get rid, dump, toss
	remove, trash, destroy, demolish, scrap
	supply, bank, reserve, pool, stock
	market, display, offer, shop
	meeple, worker, pawn, figure, miniature, piece, guy
	token, marker, chit, counter, cube, disc
	resource, goods, material, commodity, cargo
	space, spot, square, hex, location, slot, cell
	area, region, territory, zone
	board, map, mat
	place, put, lay
	move, travel, walk, go, step
	adjacent, next, neighbor, beside, touch, border
	diagonal, orthogonal, corner
	occupied, blocked, taken already, same space
	build, construct
	upgrade, improve, level up
	attack, fight, combat, battle, hit
	defend, block, protect, shield
	damage, wound, hurt, injury, harm
	health, life, hp, hit points
	kill, dead, death, dies, defeat, fallen, casualty
	heal, recover, restore, repair, fix, cure
	retreat, flee, escape, run away, withdraw
	roll, throw, dice
	reroll, re roll, roll again
	again, twice, repeat, more than once, second time
	secret, hidden, face down, facedown, private
	reveal, show, face up, faceup, public, flip
	look, see, peek, inspect, examine
	talk, discuss, communicate, tell, say, speak
	opponent, other player, another player, rival, enemy
	team, partner, teammate, ally
	solo, alone, solitaire, play on my own, single player, 1 player
	choose, pick, select, decide
	optional, mandatory, forced, required, compulsory
	extra, additional, bonus
	penalty, minus, negative, lose points, subtract, deduct
	leftover, remaining, unused, left over, unspent, spare
	wild, joker, wildcard
	ability, power, effect, skill
	goal, objective, mission, quest, contract
	complete, fulfil, fulfill, finish
	loan, borrow, debt, promissory, mortgage
	stack, cumulative, combine
	spawn, appear, summon
	variant, version, mode
	quicker, shorter, short, faster
	teleport, portal, warp
	capture, conquer, occupy, control
	undo, take back, cancel
	easier, harder, difficulty, easy, hard
	return, put back, get back, retrieve`;
