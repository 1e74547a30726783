/** Words that carry no subject, in a rule or in a question about one. */
export const FILLER_WORDS = `
	a about actually allowed also am an and anybody anyone anything are as at be because been being but by
	can could did do does doing during else ever everybody everyone exactly for from had happen happens has have
	having he her here him his how i id if ill im in into is it its ive just legal let may me mean means
	might much my myself nobody of ok okay on or our ours please possible really shall she should so some
	somebody someone something still supposed than that thats the their theirs them then there theres these they this
	those to us want was we were weve what whats when whenever where whether which while who whom whos whose why will
	with would you youre your yours yourself`;

/** Words that most questions and most rules have, so they are searched for but are not subjects. */
export const LIGHT_WORDS = `
	1 after against all already another any anywhere around away back bad become before begin best better between come count
	calculate decide determine differ down each even every forget game get go goes instead kind know like make many matter mine more must need new no not nothing now
	off only other out over own per person play player put represent right start stuff take thing time too under until up use way without work`;

/** Forms that a stemmer can't bring together, each after its plain form. */
export const IRREGULAR_FORMS = `
	not cannot cant never none didnt doesnt dont isnt arent wont,
	begin began begun, break broke broken, bring brought, build built, buy bought, catch caught, come came, blow blew blown, freeze froze frozen, meet met, speak spoke spoken, choose chose chosen choice,
	deal dealt, dice die, draw drew drawn, feed fed, fight fought, find found, fly flew flies, get got, give gave given,
	go going went gone, hide hid hidden, hold held, keep kept, lay laid, lead led, lose lost loss loser, make made,
	move movement, pay paid payment, place placement, run ran, see saw seen, sell sold sale, shoot shot, show shown, sink sank sunk,
	spend spent, stand stood, strike struck, eat ate eaten, wear wore worn, ride rode ridden, fall fell, rise rose risen, lend lent, send sent,
	stick stuck, dig dug, sleep slept, grow grew grown, child children, person people, attack attacker attackers, buy buyer, bid bidder,
	high higher highest, low lower lowest, near nearer nearest, close closer closest, big bigger biggest, large larger largest,
	long longer longest, strong stronger strongest, cheap cheaper cheapest, rich richer richest,
	weak weaker weakest, small smaller smallest, far farther farthest further furthest, early earlier earliest,
	armor armour, honor honour, favor favour, harbor harbour, center centre, gray grey, laborer labourer labourers,
	add added adding, bonus bonuses, dwarf dwarves, focus focuses focused, life lives, try tries tried,
	steal stole stolen, take took taken, tell told, thief thieves, throw threw thrown, tie ties tied tying tiebreak tiebreaker tiebreakers, win won winner winners,
	color colour colours, neighbor neighbour neighbours neighbouring, defend defense defence defender defenders,
	1 one single, 2 two, 3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten, 0 zero`;
