/** Model-compiled. `games` holds starter names, and `value` the number of rounds whose scores add up to the total. */
export const ROUND_TABLE = `
games;value
6 nimmt!;varies
Boggle;varies
Canasta;varies
Cat in the Box: Deluxe Edition;varies
Deep Sea Adventure;3
Diamant;5
Dominoes;varies
Dutch Blitz;varies
Euchre;varies
Farkle;varies
Five Crowns;11
Flip 7;varies
Haggis;varies
Hearts;varies
L.L.A.M.A.;varies
Las Vegas;4
Lost Cities;3
Mahjong;varies
Mexican Train;varies
Mille Bornes;varies
Monikers;3
Ohanami;3
Pit;varies
Quiddler;8
Qwirkle;varies
Rack-O;varies
Rummikub;varies
Rummy;varies
Saboteur;3
Scattergories;3
SCOUT;varies
Scrabble;varies
Sea Salt & Paper;varies
Skull King;10
Skyjo;varies
Spades;varies
The Fox in the Forest;varies
Tichu;varies
Tides of Time;3
Time's Up!;3
UNO;varies
UNO Flip!;varies
Upwords;varies
Wizard;varies
`;
