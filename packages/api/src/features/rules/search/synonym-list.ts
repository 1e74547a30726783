/**
 * One line for each meaning that players and rulebooks have several phrases for.
 * A phrase after ">" is too ambiguous to be expanded in a question: it is only searched for.
 */
export const SYNONYMS = `
	win, victory, victorious, triumph, prevail
	lose, defeat, beaten, fail > forfeit
	eliminated, knocked out, kicked out, wiped out, unconscious, downed, out of the game > fall, no more turns
	tie, tiebreaker, tiebreak, same score, same points, same number, equal, draw game > share victory, even split
	points, vp, score, worth, prestige, glory, fame
	goal, objective, aim > object, achieve
	majority, most, biggest area > lead, control, largest
	penalty, minus, negative, lose points, subtract, deduct > fine, forfeit, lose
	extra, additional, bonus, premium, reward > add, 1 more
	compensation, catch up, handicap > make up, last place, trailing, behind
	leader, ahead, first place > lead, furthest
	runner up, second place, second most

	player, person, everyone, everybody
	opponent, other player, another player, each other, rival, competitor, enemy > one another, among themselves
	team, partner, partnership, teammate, ally, alliance, pact, friend, companion
	character, hero, adventurer, investigator, survivor, role, class, identity
	faction, clan, tribe, guild, race, nation > house, union, suit
	traitor, spy, impostor, saboteur, bad guy, evil
	bot, ai, automa, dummy, neutral player, virtual player > solo, automated, imaginary
	solo, alone, solitaire, single player > 1 player
	kid, child, young, junior > family
	nobody, no player > none

	money, coin, gold, cash, credit, dollar, silver, funds, currency > treasury
	income, revenue, salary, wage, tax, payout, pay out, dividend > earnings, production
	buy, purchase, acquire, rebuy > cost
	recruit, hire, enlist, muster, deploy, reinforce > train
	dismiss, fire, retire, disband > discard
	cost, price, pay, spend, afford, fee, expensive
	overpay, refund > change, excess
	discount, cheap, reduce > less
	free, no cost, without paying
	trade, swap, exchange, barter, convert, switch > give, change hands
	get, gain, receive, earn, collect, take, grab, obtain, claim
	steal, rob, plunder, thief, raid
	give, donate, lend, hand over, gift, transfer > share, pass
	loan, borrow, debt, promissory, mortgage
	repay, pay back, pay off, redeem
	bankrupt, insolvent
	bid, auction > offer
	deal, agreement, promise, negotiate, bribe, binding
	stock, certificate, invest > share
	resource, goods, material, commodity, cargo, freight, ware, fuel, ingredient
	wood, lumber, timber
	stone, rock, ore
	grain, wheat, corn, crop
	gem, jewel, crystal
	produce, harvest, yield, generate
	feed, eat, food, meal, starve, hungry, upkeep
	spoil, rot, rust, perish, expire, go bad, obsolete
	store, storage, stockpile, warehouse, capacity, inventory, hoard
	accumulate, pile up, build up, carry over, roll over
	increase, go up, raise, rise
	decrease, go down, reduce > drop, fall, lower

	start, begin, first, initial, starter
	go first, start player, first player, first turn, act first
	setup, set up, prepare, preparation, getting ready
	end, finish, game over, final, last
	round, season, year, era, epoch, generation, day, night, month, week
	round, age
	phase, stage > step
	turn order, clockwise, initiative, go next, player order
	pass, skip, drop out, decline, fold, sit out
	immediately, instant, instantly > at once, as soon as
	simultaneous, simultaneously, same time, together, all at once
	again, twice, repeat, more than once, second time, several times
	several, multiple, any number > only 1, second
	undo, take back, cancel, change mind > commit
	interrupt, react, reaction, respond, response, negate, cancel, counter
	optional, mandatory, forced, required, compulsory, obliged, refuse
	perform, execute, resolve, carry out, activate, trigger, apply
	permanent, ongoing, passive, lasting effect > rest of the game
	stay, remain, persist
	contradict, conflict, override, precedence

	limit, maximum, max, cap, no more than, exceed, excess, surplus, unlimited > at most, above, high
	high > limit, maximum, above, level
	hand limit, hand size > cards in hand
	hold, keep, carry, save, retain
	minimum, least, fewest, low, below
	many, number, amount
	big, large, size > long, fit
	part, partial, partly, incomplete, half
	whole, entire > all, every
	complete, fulfil, fulfill, finish, fill, deliver, satisfy, achieve
	unfinished, unfulfilled, incomplete, uncompleted
	missing, lack, short, enough, insufficient
	leftover, remaining, unused, left over, unspent, spare
	same, identical, matching, duplicate
	type, kind, sort, suit, color
	random, blind > by lot

	card
	action
	tile
	run out, empty, exhausted, depleted, no more, none left, used up
	refill, replenish, restock, refresh, replace, reset, resupply > fill
	wipe, sweep, flush, clear, refresh > discard all
	shuffle, reshuffle, mix
	deck, pile, stack
	draw, pick up, pull
	mulligan, redraw, redeal
	discard, get rid, dump, toss, drop, abandon, ditch > remove
	remove, trash, destroy, demolish, scrap, tear down, raze, cull, thin, banish, exile > return to the box, back in the box, leave the game
	take out, leave out, exclude > remove, return to the box, back in the box
	return, put back, get back, go back, retrieve, recall, take back
	supply, bank, reserve, pool, stock
	market, display, offer, shop > row, face up
	meeple, worker, laborer, villager, peasant, follower, assistant, agent
	piece, pawn, figure, miniature, mini, meeple, standee, guy
	token, marker, chit, counter, cube, disc, chip
	item, equipment, gear, artifact, relic, treasure, loot, stuff
	wild, joker, wildcard, substitute > stand in
	ability, power, effect, skill, privilege, special, perk, benefit
	contract, objective, mission, quest, order, task, ticket, commission, goal
	icon, symbol
	unlock > available, access
	tap, exhaust, kneel
	untap, ready, refresh
	roll, throw, dice
	reroll, re roll, roll again > roll
	secret, hidden, face down, facedown, private, screen, conceal > out of sight
	reveal, show, face up, faceup, public, flip, turn over > open
	open > face up, public, visible
	look, see, peek, inspect, examine, check, consult
	rotate, orientation, sideways, flip
	rearrange, relocate, shift, reposition, redistribute > move
	choose, pick, select, decide, determine
	stack, cumulative, combine
	stack > on top

	space, spot, square, hex, location, slot, cell
	area, region, territory, zone, province, country, land, district, sector
	terrain, landscape, habitat, biome
	room, chamber, hall, compartment
	city, town, settlement, village
	road, route, path, track, rail, railway, railroad > line, link
	corridor, passage, tunnel, hallway
	train, locomotive, engine
	ship, boat, vessel, fleet, navy
	car, vehicle, carriage, wagon, cart, truck
	ship, transport, haul, deliver
	water, river, lake, sea, ocean, flood
	island, isle
	mountain, hill, peak
	forest, woods, tree
	fire, flame, burn
	animal, wildlife, livestock, cattle, cow, species
	wall, obstacle, barrier
	shut, closed, locked, sealed
	door, gate, doorway, hatch
	board, map, mat
	edge, side, border
	place, put, lay
	move, travel, walk, go, step, march, advance > fly, sail, drive
	backwards, reverse > forward, direction
	enter, step > land, visit
	leave, depart, exit, sail
	cross, through, go over, skip over, jump, ford, impassable > pass
	far, distance, range, reach, near, close
	adjacent, next, neighbor, beside, touch, border, connected
	diagonal, orthogonal, corner
	cover, overlap > on top
	occupied, taken already, same space, same spot, vacant, unoccupied > share, blocked
	stop, prevent, block, halt, obstruct, hinder, protect, avoid
	block > occupied, vacant
	build, construct, erect
	upgrade, improve, level up, promote
	explore, discover, scout, uncover
	search, loot, scavenge
	teleport, portal, warp
	split, divide, separate, break up > interrupt

	attack, fight, combat, battle, hit, strike, war, raid, assault > conflict
	shoot, ranged, fire, bow, line of sight
	defend, block, protect, shield, armor > immune
	strong, strength, power
	troop, army, unit, soldier, infantry, forces, warrior, men, guy
	horse, cavalry, knight, rider
	cannon, artillery, gun, catapult
	castle, fort, fortress, stronghold, fortification
	monster, enemy, creature, foe, beast, minion, horror, zombie, villain, boss
	damage, wound, hurt, injury, harm > lose life
	health, life, hp, hit points, stamina
	ammo, ammunition, bullet
	xp, experience
	spell, magic, cast
	fear, panic, terror, dread, stress, sanity
	kill, dead, death, dies, defeat, fallen, casualty, slay > eliminated, knocked out, destroyed
	bust, explode, blow up, crash > destroyed, wrecked
	heal, recover, restore, cure, rest, remove wound, remove damage, regain
	repair, fix, rebuild, mend, patch
	revive, resurrect, respawn, bring back, stand up
	help, assist, support, aid
	retreat, flee, escape, run away, withdraw
	capture, conquer, occupy, seize, take over
	betray, backstab > break, traitor
	surrounded, cut off, encircled, enclosed, isolated
	spawn, appear, summon, come out, come up, show up > arrive, reveal

	talk, discuss, communicate, tell, say, speak, signal, negotiate, confer, debate
	lie, bluff, truth > true, honest
	clue, hint
	agree, disagree, dispute, vote, ballot
	variant, version, mode, variation
	quicker, shorter, short, faster
	easier, harder, difficulty, difficult, easy, hard, challenge, simpler, beginner, first game > introductory, learning game, novice, expert`;
