/** One line for each meaning that players and rulebooks have several phrases for. A phrase has at most two words. */
export const SYNONYMS = `
	win, victory
	tie, same score, equal
	points, vp, score, worth
	goal, objective, object, aim
	penalty, minus, negative, subtract, deduct
	extra, additional, bonus
	opponent, other player, another player
	bot, ai, automa, dummy
	solo, alone, solitaire
	beginner, new player, first game
	easy, easier, hard, harder, difficulty
	money, coin, gold, cash, credit, dollar, bill, banknote
	buy, purchase, acquire
	hire, recruit
	cost, price, pay, spend, afford
	trade, swap, exchange, convert
	get, gain, receive, earn, collect
	steal, rob
	loan, borrow, lend
	increase, raise
	decrease, reduce, lower
	start, begin, initial
	end, finish, stop
	last, final
	setup, set up, preparation
	pass, skip
	immediately, right away, straight away
	again, twice, repeat
	several, multiple
	activate, trigger, resolve
	limit, maximum, max, cap
	hold, keep
	minimum, least, fewest
	whole, entire, complete, full
	unfinished, incomplete
	leftover, remaining, unused, left over, unspent
	same, identical, matching
	refill, replenish, restock, replace
	shuffle, reshuffle
	sort, rearrange, reorder
	deck, pile, stack
	draw, pick up
	discard, throw away, get rid
	remove, trash, destroy
	return, put back
	piece, pawn, figure, meeple, token, marker, chip
	wild, joker, wildcard
	ability, power, effect
	icon, symbol
	level, tier
	side, edge
	roll, reroll, throw
	secret, hidden, private, public, visible, face down
	reveal, show, flip, expose, face up
	look, see, peek, search, inspect
	choose, pick, select
	space, spot, square, hex, slot
	area, region, territory
	road, route, path, track
	board, map, mat
	place, put
	adjacent, next, neighbor, beside
	build, construct, erect
	attack, fight, combat, battle
	kill, eliminate, defeat, dead, dies, death, knock out
	army, troop, warrior, soldier, unit
	cancel, counter, block
	damage, wound, broken
	health, life, hp
	repair, fix
	jail, prison`;
