/** An invented worker-placement game. */
export const saltmarshGuild = {
	title: "Saltmarsh Guild",
	columns: 2,
	pages: [
		`# Introduction
The sea has drawn back from the town of Brinehaven and left a fortune behind. Salt, peat and reed lie in the marsh for anyone with the patience to dig them out, and ships from the south wait at the quay with empty holds. Each of you leads a family of marsh folk who mean to sit at the head of the guild table before the water returns.
# Object of the game
Over six seasons you send your labourers into the marsh and the town to gather goods, raise buildings and load ships. All of these earn renown. The family with the most renown after the sixth season is the winner.
# Components
• 1 double-sided game board
• 4 family boards
• 20 labourers and 4 foremen in four colours
• 36 building tiles
• 40 contract cards
• 12 tide cards
• 8 ship tiles
• 18 craftsman cards
• 90 goods: 30 salt, 25 peat, 20 reed and 15 eel
• 60 florins
• 16 dike pieces
• 10 promissory notes
• 1 lantern and 1 season marker
Goods and florins are not meant to be limited. Should the supply be exhausted, use any suitable substitute. Dike pieces and labourers are strictly limited to those in the box.`,
		`# Setup
1. Lay the game board in the middle of the table. Use the side with the heron for three or four players and the side with the otter for one or two.
2. Sort the goods and florins into piles beside the board. These form the general supply.
3. Shuffle the building tiles by their backs into an early stack and a late stack. Reveal five early buildings and lay them along the builder's yard.
4. Shuffle the contract cards and place four face up at the counting house. Do the same with the craftsmen, placing three at the tavern.
5. Shuffle the tide cards and deal six face down onto the season track. Return the rest to the box unseen.
6. Moor two random ships at the quay.
7. Each player takes a family board, three labourers and the foreman of one colour. The other two labourers wait in the village until they are hired.
8. Whoever most recently stood in the sea takes the lantern and will open the first season. That player receives 4 florins. Going clockwise, every other player receives one florin more than the player before.
9. Deal three contracts to each player. Everybody keeps one and slides the other two under the deck.
## Your first game
Leave the craftsmen in the box and treat the tavern as closed. Give every player 1 reed and 1 peat in addition to their florins.`,
		`# Playing the game
A game lasts six seasons. Every season has four phases, which are always carried out in the same order: the tide, the working day, the sailing and the evening meal.
## The tide
Turn over the tide card of the current season. It shows how far the water comes in. Every marsh field at or below that height is flooded for the whole season and cannot be visited, unless a dike protects it. Then add goods to each dry field as printed on it. Goods that nobody collected in earlier seasons stay where they are and accumulate.
## The working day
Beginning with the holder of the lantern and continuing clockwise, players take turns placing one labourer on a vacant action space and carrying out its action at once. You may not choose a space whose action you are unable to perform merely to deny it to others.
A player who has no labourers left, or who does not wish to place one, passes. Once you have passed you take no further turns this season. The first player to pass takes 1 florin from the supply. The working day is over when everybody has passed.
## The foreman
Your foreman is placed like a labourer, with one privilege: he may join a space that already holds a piece of another family. Pay that family 1 florin for the inconvenience. Two foremen never share a space.`,
		`# The marsh
## Salt pans
Take all the salt lying on the field. You may then burn 1 peat to boil the brine, which yields 2 more salt from the supply. You may boil only once per visit.
## Peat cuttings
Take all the peat lying on the field. Digging lowers the land: place a pit marker on the field, which from now on counts as one level lower when the tide comes in. A field with two pit markers becomes a pond and produces eel instead.
## Reed beds
Take all the reed lying on the field, or leave it standing and take 1 reed and 1 florin from the supply.
## Eel traps
Roll the wooden die and take as many eels as it shows. If you own a punt you may roll a second time, but you must accept the new result. Eel traps are the only fields that can be visited while flooded.
## Storage
Your family board has a shed with eight stalls, each of which holds a single good. Whenever you have more goods than stalls at the end of your turn, return the excess of your choice to the supply without compensation. Florins take up no room. Each warehouse that you own adds four stalls.
Example: Odile has six goods and collects four peat. She returns two reed, and keeps the eight goods that remain.`,
		`# The town
## Builder's yard
Choose one of the five buildings on show and return the goods printed in its corner to the supply. Put it on an empty plot of your family board. A new building must share an edge with your cottage or with a building that you raised earlier; touching at a corner is not enough. You may never own two buildings of the same name. Slide the remaining tiles along and reveal a new one immediately.
Buildings can't be moved once they stand. If all of your plots are full you may tear one down to make room, but you forfeit its renown and get nothing back.
## Market hall
Make up to three deals with the supply. In each deal you sell one good for the lower price shown on the board or buy one for the higher price. Players may never exchange goods or florins among themselves, nor make gifts.
## Village
Pay 5 florins to take one of your waiting labourers into the family. The newcomer rests on your cottage and can be placed from the next season on, but must be fed this evening like everybody else.
## Chapel
Take the lantern and 1 renown. You will open the next working day. If nobody visits the chapel during a season, the lantern stays with its holder.`,
		`## Counting house
Take one of the four face-up contracts or the top card of the deck. You can have no more than three unfulfilled contracts at a time, and you cannot abandon one. Keep them hidden from the other families until you deliver.
## Quay
Deliver any number of your contracts to one moored ship. For each, return the listed goods to the supply, take the reward, and put one of your crates in the hold. A ship accepts only contracts that bear its flag. Partial deliveries are not permitted. You may replace any one good on a contract with 3 florins.
## Tavern
Engage one of the three craftsmen by paying the wage on the card. Craftsmen give you a lasting privilege, described in the appendix. They do not eat and are never placed on the board. Where a craftsman contradicts these rules, the card takes precedence.
## Dike works
Return 2 reed and 1 peat to the supply and set a dike piece on the seaward edge of any marsh field. Mark it with one of your crates and gain 3 renown. That field is never flooded again. Whenever another family visits it, you receive 1 florin from the supply as a toll.
Example: Bram dikes the lowest salt pan. In the fourth season a spring tide covers every other pan, and both of his neighbours must come to him.`,
		`# Closing the season
## The sailing
Every ship whose hold is full now leaves. The family with the most crates aboard gains the renown printed on the sail, and the runner-up gains half of it, rounded down. Families with equally many crates add the rewards of their places together and divide them evenly. Return the crates to their owners and moor a new ship. A ship that still has room stays for another season.
## The evening meal
Bring all of your pieces home. Each labourer now eats 1 eel; the foreman provides for himself. For every eel that you lack you must pay 2 florins. If you cannot do that either, you have to sign a promissory note.
Eels do not keep. After the meal, return all uneaten eels to the supply unless you own a smokehouse.
## Promissory notes
You may sign a note at any time, even during another player's turn, to take 5 florins from the supply. You may redeem it in any later evening for 7 florins. No family may hold more than three notes.
## Preparing the next season
Advance the season marker. Clear away the face-up contracts and deal four new ones. After the third season, also remove all early buildings from the builder's yard and fill it from the late stack.`,
		`# End of the game
The game ends after the evening meal of the sixth season. Ships that are still moored now sail whether or not they are full, but award only half of their renown.
# Final scoring
Add the following to the renown that you gained during play.
• Buildings: the number in the shield of each tile.
• Guild halls: the bonus described on the tile, to a maximum of 12 each.
• Craftsmen: 1, 3, 6 or 10 renown for one, two, three or four different trades.
• Savings: 1 renown for every 4 florins. Before counting, sell whatever is still in your shed for 1 florin apiece.
• Broken promises: subtract 2 renown for each contract that you did not deliver, and 5 for each promissory note that you did not redeem.
The family with the most renown takes the head of the guild table. If several are level, the one that built more dikes prevails. If that does not settle it, they rule the guild together.
Example: Odile ends play on 41 renown. Her buildings bring 17, her two craftsmen 3 and her 9 florins 2. She still holds one contract, which costs her 2. Her final score is 61.`,
		`# Two-player variant
Use the otter side of the board. At the start of every working day, the player without the lantern sets two labourers of an unused colour on any two town spaces. These bailiffs occupy their spaces for the season. A foreman may join a bailiff, and pays his florin to the supply. When a ship sails there is no reward for second place.
# Solo variant
You compete against the Reeve, who needs neither goods nor food. Set up as for two players and take the lantern. After each of your turns, flip the top contract of the deck and put one of the Reeve's labourers on the space pictured at its foot. If that space is taken or flooded, he goes to the next free one in numerical order.
In the marsh, the Reeve clears the field and gains 1 renown for every two goods. At the builder's yard he takes the most valuable tile. At the quay he loads two crates onto the fuller ship. Anywhere else he simply gains 2 renown.
The Reeve begins with four labourers and gains a fifth in the fourth season. You must finish with more renown than he has. For a sterner test, let him begin with 15 renown.`,
		`# Appendix
## Buildings
Smokehouse: your eels no longer spoil, and each is worth 2 florins at the market hall.
Windpump: once per season you may visit a flooded field as though it were dry.
Boathouse: you own a punt. In addition, take 1 eel whenever the tide card shows a height of three or more.
Saltern: when you boil brine you receive 3 salt instead of 2.
Almshouse: one of your labourers is fed for free each evening.
Watchtower: you may look at the tide card of the coming season at any time. Do not show it to anybody.
## Craftsmen
Thatcher: every building costs you 1 reed less.
Cooper: each stall of your shed holds two salt.
Notary: you may hold five unfulfilled contracts, and redeem notes for 5 florins.
Pilot: your contracts may be loaded onto a ship of any flag.
Pedlar: you make five deals at the market hall instead of three.
The effects of different craftsmen and buildings are cumulative, but no cost can fall below one good.`,
	],
};
