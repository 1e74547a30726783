/** Model-compiled; docs/catalog.md says which columns were checked. Within a `fame` grade, better-known games come first. */
export const GAME_TABLE = `
name;year;players;minutes;difficulty;fame;bggId;rule;otherNames
CATAN;1995;3-4;120;2.3;4;13;highest;The Settlers of Catan|Die Siedler von Catan|Les Colons de Catane|Los Colonos de Catán
Carcassonne;2000;2-5;45;1.9;4;822;highest;
Wingspan;2019;1-5;70;2.5;4;266192;highest;Flügelschlag
Pandemic;2008;2-4;45;2.4;4;30549;cooperative;Pandémie
Ticket to Ride;2004;2-5;60;1.8;4;9209;highest;Zug um Zug|Les Aventuriers du Rail|¡Aventureros al Tren!
Azul;2017;2-4;45;1.8;4;230802;highest;
7 Wonders;2010;2-7;30;2.3;4;68448;highest;Seven Wonders
Terraforming Mars;2016;1-5;120;3.3;4;167791;highest;
Codenames;2015;2-8;15;1.3;4;178900;noPoints;Código Secreto
7 Wonders Duel;2015;2-2;30;2.2;4;173346;highest;Seven Wonders Duel
Dominion;2008;2-4;30;2.3;4;36218;highest;
Scythe;2016;1-5;115;3.4;4;169786;highest;
Splendor;2014;2-4;30;1.8;4;148228;highest;
Ticket to Ride: Europe;2005;2-5;60;1.9;4;14996;highest;Zug um Zug: Europa|Les Aventuriers du Rail: Europe
Everdell;2018;1-4;80;2.8;4;199792;highest;
Gloomhaven;2017;1-4;120;3.9;4;174430;cooperative;
Root;2018;2-4;90;3.8;4;237182;highest;
Spirit Island;2017;1-4;120;4.1;4;162886;cooperative;
Ark Nova;2021;1-4;150;3.8;4;342942;highest;Arche Nova
Cascadia;2021;1-4;45;1.8;4;295947;highest;
King of Tokyo;2011;2-6;30;1.5;4;70323;noPoints;
Dixit;2008;3-6;30;1.2;4;39856;highest;
Agricola;2007;1-5;150;3.6;4;31260;highest;
Patchwork;2014;2-2;30;1.6;4;163412;highest;
The Castles of Burgundy;2011;2-4;90;3.0;4;84876;highest;Die Burgen von Burgund|Les Châteaux de Bourgogne
Love Letter;2012;2-4;20;1.2;4;129622;highest;
Brass: Birmingham;2018;2-4;120;3.9;4;224517;highest;
Dune: Imperium;2020;1-4;120;3.1;4;316554;highest;
Lost Ruins of Arnak;2020;1-4;120;2.9;4;312484;highest;Die verlorenen Ruinen von Arnak
The Quacks of Quedlinburg;2018;2-4;45;1.9;4;244521;highest;Quacks|Die Quacksalber von Quedlinburg|Les Charlatans de Belcastel
Small World;2009;2-5;80;2.3;4;40692;highest;
Power Grid;2004;2-6;120;3.3;4;2651;highest;Funkenschlag|Alta Tensión
Puerto Rico;2002;3-5;150;3.3;4;3076;highest;
Monopoly;1933;2-8;180;1.6;4;1406;noPoints;
Chess;1475;2-2;;3.7;4;171;noPoints;Schach|Échecs|Ajedrez
Scrabble;1948;2-4;90;2.1;4;320;highest;
UNO;1971;2-10;30;1.1;4;2223;highest;
Risk;1959;2-6;120;2.1;4;181;noPoints;Risiko
Clue;1949;2-6;45;1.6;4;1294;noPoints;Cluedo
Pandemic Legacy: Season 1;2015;2-4;60;2.8;3;161936;cooperative;
Gloomhaven: Jaws of the Lion;2020;1-4;120;3.6;3;291457;cooperative;
Viticulture Essential Edition;2015;1-6;90;2.9;3;183394;highest;
Lords of Waterdeep;2012;2-5;120;2.5;3;110327;highest;
Twilight Struggle;2005;2-2;180;3.6;3;12333;noPoints;Gleichgewicht des Schreckens
Concordia;2013;2-5;100;3.0;3;124361;highest;
Great Western Trail;2016;2-4;150;3.7;3;193738;highest;
The Crew: The Quest for Planet Nine;2019;2-5;20;2.0;3;284083;cooperative;Die Crew
The Crew: Mission Deep Sea;2021;2-5;20;2.0;3;324856;cooperative;
Heat: Pedal to the Metal;2022;1-6;60;2.2;3;366013;noPoints;
Sky Team;2023;2-2;20;2.0;3;373106;cooperative;
Harmonies;2024;1-4;45;2.0;3;414317;highest;
Dune: Imperium – Uprising;2023;1-6;120;3.5;3;397598;highest;
Wyrmspan;2024;1-5;90;2.8;3;410201;highest;
Jaipur;2009;2-2;30;1.5;3;54043;highest;
Kingdomino;2016;2-4;25;1.2;3;204583;highest;
Stone Age;2008;2-4;90;2.5;3;34635;highest;L'Âge de Pierre
Sushi Go!;2013;2-5;15;1.2;3;133473;highest;
Sushi Go Party!;2016;2-8;20;1.3;3;192291;highest;
Hanabi;2010;2-5;25;1.7;3;98778;cooperative;
Forbidden Island;2010;2-4;30;1.7;3;65244;cooperative;Die verbotene Insel|L'Île Interdite
Forbidden Desert;2013;2-5;45;2.0;3;136063;cooperative;
Citadels;2000;2-8;60;2.0;3;478;highest;Ohne Furcht und Adel|Citadelles
Coup;2012;2-6;15;1.4;3;131357;noPoints;
Munchkin;2001;3-6;120;1.8;3;1927;noPoints;
Betrayal at House on the Hill;2004;3-6;60;2.4;3;10547;noPoints;
Arkham Horror: The Card Game;2016;1-2;120;3.5;3;205637;cooperative;Arkham Horror LCG
Marvel Champions: The Card Game;2019;1-4;90;2.9;3;285774;cooperative;
Star Realms;2014;2-2;20;1.9;3;147020;noPoints;
Lost Cities;1999;2-2;30;1.5;3;50;highest;Les Cités Perdues
Sagrada;2017;1-4;45;1.9;3;199561;highest;
Santorini;2016;2-4;20;1.7;3;194655;noPoints;
Mysterium;2015;2-7;42;1.9;3;181304;cooperative;
Just One;2018;3-7;20;1.0;3;254640;cooperative;
Clank!: A Deck-Building Adventure;2016;2-4;60;2.2;3;201808;highest;Clank!|Klong!
Race for the Galaxy;2007;2-4;60;3.0;3;28143;highest;
Blood Rage;2015;2-4;90;2.9;3;170216;highest;
Terra Mystica;2012;2-5;150;4.0;3;120677;highest;
Bohnanza;1997;2-7;45;1.7;3;11;highest;
Hive;2001;2-2;20;2.3;3;2655;noPoints;
The Mind;2018;2-4;20;1.1;3;244992;cooperative;
Exploding Kittens;2015;2-5;15;1.1;3;172225;noPoints;
Cards Against Humanity;2009;4-30;30;1.2;3;50381;highest;
Secret Hitler;2016;5-10;45;1.7;3;188834;noPoints;
The Resistance;2009;5-10;30;1.6;3;41114;noPoints;
The Resistance: Avalon;2012;5-10;30;1.7;3;128882;noPoints;
Codenames: Duet;2017;2-2;30;1.4;3;224037;cooperative;
Mansions of Madness: Second Edition;2016;1-5;180;2.7;3;205059;cooperative;Villen des Wahnsinns
Eldritch Horror;2013;1-8;240;3.3;3;146021;cooperative;
Dead of Winter: A Crossroads Game;2014;2-5;120;3.0;3;150376;noPoints;Dead of Winter|Winter der Toten
Robinson Crusoe: Adventures on the Cursed Island;2012;1-4;120;3.8;3;121921;cooperative;
Nemesis;2018;1-5;180;3.5;3;167355;noPoints;
Star Wars: Rebellion;2016;2-4;240;3.7;3;187645;noPoints;
Twilight Imperium: Fourth Edition;2017;3-6;480;4.3;3;233078;highest;TI4
Gaia Project;2017;1-4;150;4.4;3;220308;highest;
A Feast for Odin;2016;1-4;120;3.9;3;177736;highest;Ein Fest für Odin
Through the Ages: A New Story of Civilization;2015;2-4;120;4.4;3;182028;highest;
Tzolk'in: The Mayan Calendar;2012;2-4;90;3.7;3;126163;highest;Tzolk'in
Caverna: The Cave Farmers;2013;1-7;210;3.8;3;102794;highest;Caverna
Orléans;2014;2-4;90;3.0;3;164928;highest;
Five Tribes;2014;2-4;80;2.8;3;157354;highest;Five Tribes: The Djinns of Naqala
Takenoko;2011;2-4;45;2.0;3;70919;highest;
Machi Koro;2012;2-4;30;1.5;3;143884;noPoints;Minivilles
6 nimmt!;1994;2-10;45;1.2;3;432;lowest;Take 5|6 qui prend!
Skull;2011;3-6;45;1.1;3;92415;noPoints;Skull & Roses
Decrypto;2018;3-8;45;1.8;3;225694;noPoints;
Cartographers;2019;1-100;45;1.9;3;263918;highest;Der Kartograph
PARKS;2019;1-5;60;2.1;3;266524;highest;
Calico;2020;1-4;45;2.2;3;283155;highest;
Earth;2023;1-5;90;2.9;3;350184;highest;
Camel Up;2014;2-8;30;1.5;3;153938;highest;
Cosmic Encounter;2008;3-5;120;2.6;3;39463;noPoints;
Rummikub;1977;2-4;60;1.7;3;811;highest;
Yahtzee;1956;2-10;30;1.2;3;2243;highest;Kniffel
Jenga;1983;1-8;20;1.1;3;2452;noPoints;
Blokus;2000;2-4;20;1.7;3;2453;highest;
Qwirkle;2006;2-4;45;1.6;3;25669;highest;
Go;-2200;2-2;180;3.9;3;188;highest;Weiqi|Baduk|囲碁|围棋
Backgammon;-3000;2-2;30;2.0;3;2397;noPoints;Tavla
Spot it!;2009;2-8;15;1.0;3;63268;noPoints;Dobble
Trivial Pursuit: Genus Edition;1981;2-24;90;1.6;3;2952;noPoints;Trivial Pursuit
The Lord of the Rings: Duel for Middle-earth;2024;2-2;45;2.1;3;421006;noPoints;
Brass: Lancashire;2007;2-4;120;3.9;2;28720;highest;
War of the Ring: Second Edition;2011;2-4;180;4.2;2;115746;noPoints;Der Ringkrieg
Eclipse: Second Dawn for the Galaxy;2020;2-6;200;3.6;2;246900;highest;
Eclipse;2011;2-6;180;3.7;2;72125;highest;Eclipse: New Dawn for the Galaxy
Frosthaven;2022;1-4;180;4.4;2;295770;cooperative;
Great Western Trail: Second Edition;2021;1-4;150;3.7;2;341169;highest;
Great Western Trail: New Zealand;2023;1-4;150;4.0;2;380607;highest;
Slay the Spire: The Board Game;2024;1-4;150;2.9;2;338960;cooperative;
SETI: Search for Extraterrestrial Intelligence;2024;1-4;160;3.8;2;418059;highest;
Arcs;2024;2-4;120;3.4;2;359871;highest;
Forest Shuffle;2023;2-5;60;2.2;2;391163;highest;Mischwald|Forêt Mixte
Sea Salt & Paper;2022;2-4;45;1.5;2;367220;highest;
Faraway;2023;2-6;30;1.9;2;385761;highest;
Flip 7;2024;3-18;20;1.0;2;420087;highest;
Bomb Busters;2024;2-5;30;2.0;2;413246;cooperative;
Finspan;2025;1-5;60;2.3;2;436126;highest;
SCOUT;2019;2-5;20;1.4;2;291453;highest;
The White Castle;2023;1-4;80;3.0;2;371942;highest;
Hegemony: Lead Your Class to Victory;2023;2-4;180;4.2;2;321608;highest;
Apiary;2023;1-5;90;3.0;2;400314;highest;
Daybreak;2023;1-4;120;3.0;2;334986;cooperative;e-Mission
Dorfromantik: The Board Game;2022;1-6;60;1.7;2;370591;cooperative;Dorfromantik
Akropolis;2022;1-4;30;1.8;2;357563;highest;
Flamecraft;2022;1-5;60;2.2;2;336986;highest;
Splendor Duel;2022;2-2;30;2.0;2;364073;highest;
Ticket to Ride Legacy: Legends of the West;2023;2-5;90;2.5;2;390092;highest;
Clank!: Catacombs;2022;2-4;90;2.5;2;365717;highest;
Clank! Legacy: Acquisitions Incorporated;2019;2-4;120;2.7;2;266507;highest;
Clank! In! Space!: A Deck-Building Adventure;2017;2-4;90;2.6;2;233371;highest;
Pandemic Legacy: Season 2;2017;2-4;60;3.3;2;221107;cooperative;
Pandemic Legacy: Season 0;2020;2-4;60;3.1;2;314040;cooperative;
Pandemic: Iberia;2016;2-5;45;2.5;2;198928;cooperative;
Pandemic: Reign of Cthulhu;2016;2-4;40;2.2;2;192153;cooperative;
Terraforming Mars: Ares Expedition;2021;1-4;60;2.9;2;328871;highest;
Azul: Summer Pavilion;2019;2-4;45;2.1;2;287954;highest;
Azul: Stained Glass of Sintra;2018;2-4;45;2.0;2;256226;highest;
Azul: Queen's Garden;2021;2-4;60;2.9;2;346965;highest;
7 Wonders: Architects;2021;2-7;25;1.4;2;346703;highest;
7 Wonders (Second Edition);2020;3-7;30;2.3;2;316377;highest;
Agricola (Revised Edition);2016;1-4;120;3.5;2;200680;highest;
Agricola: All Creatures Big and Small;2012;2-2;30;2.3;2;119890;highest;
Ticket to Ride: Nordic Countries;2007;2-3;60;1.9;2;31627;highest;
Ticket to Ride: New York;2018;2-4;15;1.3;2;253284;highest;
Ticket to Ride: London;2019;2-4;15;1.3;2;276894;highest;
Ticket to Ride: Rails & Sails;2016;2-5;120;2.5;2;202670;highest;
Codenames: Pictures;2016;2-8;15;1.2;2;198773;highest;
Dixit: Odyssey;2011;3-12;30;1.2;2;92828;highest;
Camel Up (Second Edition);2018;3-8;45;1.5;2;260605;highest;
Love Letter;2019;2-6;20;1.1;2;277085;highest;
Citadels;2016;2-8;60;2.1;2;205398;highest;
Dominion (Second Edition);2016;2-4;30;2.2;2;209418;highest;
Dominion: Intrigue;2009;2-4;30;2.4;2;40834;highest;
Hive Pocket;2010;2-2;20;2.3;2;;noPoints;
Wingspan Asia;2022;1-2;70;2.7;2;366161;highest;
Viticulture;2013;2-6;90;2.9;2;128621;highest;
Barrage;2019;1-4;120;4.1;2;251247;highest;Wasserkraft
Underwater Cities;2018;1-4;150;3.6;2;247763;highest;
Mage Knight Board Game;2011;1-4;240;4.4;2;96848;highest;
Too Many Bones;2017;1-4;120;3.9;2;192135;cooperative;
Food Chain Magnate;2015;2-5;240;4.2;2;175914;highest;
Pax Pamir: Second Edition;2019;1-5;120;3.8;2;256960;highest;
Cthulhu: Death May Die;2019;1-5;120;2.4;2;253344;cooperative;
Anachrony;2017;1-4;120;4.0;2;185343;highest;
On Mars;2020;1-4;150;4.7;2;184267;highest;
Lisboa;2017;1-4;120;4.6;2;161533;highest;
Kanban EV;2020;1-4;180;4.3;2;284378;highest;
The Gallerist;2015;1-4;150;4.2;2;125153;highest;
Sleeping Gods;2021;1-4;1200;3.3;2;255984;cooperative;
Oathsworn: Into the Deepwood;2022;1-4;90;3.7;2;251661;cooperative;
Obsession;2018;1-4;90;3.1;2;231733;highest;
Grand Austria Hotel;2015;2-4;120;3.2;2;182874;highest;
Maracaibo;2019;1-4;120;3.9;2;276025;highest;
Le Havre;2008;1-5;150;3.7;2;35677;highest;
Star Wars: Imperial Assault;2014;1-5;120;3.3;2;164153;noPoints;
Star Wars: Outer Rim;2019;1-4;180;2.5;2;271896;highest;
Star Wars: The Deckbuilding Game;2023;2-2;90;2.0;2;374173;noPoints;
Star Wars: X-Wing Miniatures Game;2012;2-2;45;2.5;2;103885;noPoints;
Paladins of the West Kingdom;2019;1-4;120;3.7;2;266810;highest;
Architects of the West Kingdom;2018;1-5;80;2.8;2;236457;highest;
Viscounts of the West Kingdom;2020;1-4;90;3.5;2;296151;highest;
Raiders of the North Sea;2015;2-4;80;2.5;2;170042;highest;Räuber der Nordsee
Kingdom Death: Monster;2015;1-4;180;4.3;2;55690;cooperative;
Mechs vs. Minions;2016;2-4;120;2.4;2;209010;cooperative;
Aeon's End;2016;1-4;60;2.8;2;191189;cooperative;
El Grande;1995;2-5;120;3.0;2;93;highest;
Teotihuacan: City of Gods;2018;1-4;120;3.8;2;229853;highest;
The Voyages of Marco Polo;2015;2-4;100;3.2;2;171623;highest;Auf den Spuren von Marco Polo
Battlestar Galactica: The Board Game;2008;3-6;180;3.3;2;37111;noPoints;
The 7th Continent;2017;1-4;1000;2.9;2;180263;cooperative;
Inis;2016;2-4;90;2.9;2;155821;noPoints;
Kemet;2012;2-5;120;3.0;2;127023;highest;
Cyclades;2009;2-5;90;2.8;2;54998;noPoints;
Rising Sun;2018;3-5;120;3.3;2;205896;highest;
Ankh: Gods of Egypt;2021;2-5;90;3.1;2;285967;noPoints;
The Search for Planet X;2020;1-4;75;2.4;2;279537;highest;
Tigris & Euphrates;1997;2-4;90;3.5;2;42;highest;Euphrat & Tigris
Ra;1999;2-5;60;2.3;2;12;highest;
Modern Art;1992;3-5;45;2.3;2;118;highest;
The Quest for El Dorado;2017;2-4;60;1.9;2;217372;noPoints;Wettlauf nach El Dorado
Keyflower;2012;2-6;120;3.3;2;122515;highest;
Caylus;2005;2-5;150;3.8;2;18602;highest;
Troyes;2010;2-4;90;3.4;2;73439;highest;
Trajan;2011;2-4;120;3.6;2;102680;highest;
Dominant Species;2010;2-6;240;4.0;2;62219;highest;
Lorenzo il Magnifico;2016;2-4;120;3.3;2;203993;highest;
Res Arcana;2019;2-4;60;2.6;2;262712;highest;
Roll for the Galaxy;2014;2-5;45;2.8;2;132531;highest;
The Lord of the Rings: Journeys in Middle-earth;2019;1-5;120;2.7;2;269385;cooperative;
The Lord of the Rings: The Card Game;2011;1-2;60;3.2;2;77423;cooperative;
The Isle of Cats;2019;1-4;90;2.4;2;281259;highest;Die Insel der Katzen
It's a Wonderful World;2019;1-5;60;2.3;2;271324;highest;
Champions of Midgard;2015;2-4;90;2.6;2;172287;highest;
Istanbul;2014;2-5;60;2.6;2;148949;highest;
Tapestry;2019;1-5;120;2.9;2;286096;highest;
Horrified;2019;1-5;60;2.0;2;282524;cooperative;
Harry Potter: Hogwarts Battle;2016;2-4;60;2.1;2;199042;cooperative;
Disney Villainous;2018;2-6;50;2.5;2;256382;noPoints;Villainous
Legendary: A Marvel Deck Building Game;2012;1-5;60;2.4;2;129437;cooperative;
Marvel United;2020;1-4;40;1.8;2;298047;cooperative;
Unmatched: Battle of Legends, Volume One;2019;2-4;40;1.9;2;274637;noPoints;
Undaunted: Normandy;2019;2-2;60;2.3;2;268864;noPoints;
Watergate;2019;2-2;60;2.3;2;274364;noPoints;
Radlands;2021;2-2;40;2.3;2;329082;noPoints;
Targi;2012;2-2;60;2.3;2;118048;highest;
Onitama;2014;2-2;20;1.7;2;160477;noPoints;
Hanamikoji;2013;2-2;15;1.7;2;158600;noPoints;
Battle Line;2000;2-2;30;1.9;2;760;noPoints;
Schotten Totten;1999;2-2;20;1.7;2;372;noPoints;
The Fox in the Forest;2017;2-2;30;1.6;2;221965;highest;
Memoir '44;2004;2-8;60;2.3;2;10630;highest;
Android: Netrunner;2012;2-2;45;3.4;2;124742;noPoints;
Magic: The Gathering;1993;2-2;20;3.3;2;463;noPoints;MTG
Hero Realms;2016;2-4;30;1.9;2;198994;noPoints;
Century: Spice Road;2017;2-5;45;1.8;2;209685;highest;Century: Die Gewürzstraße
Century: Golem Edition;2017;2-5;45;1.7;2;232832;highest;
That's Pretty Clever!;2018;1-4;30;1.9;2;244522;highest;Ganz schön clever|Très Futé!
Welcome To...;2018;1-100;25;1.8;2;233867;highest;Welcome to Your Perfect Home
Railroad Ink: Deep Blue Edition;2018;1-6;30;1.5;2;245654;highest;
MicroMacro: Crime City;2020;1-4;45;1.1;2;318977;cooperative;
Wavelength;2019;2-12;45;1.1;2;262543;highest;
So Clover!;2021;3-6;30;1.1;2;329839;cooperative;So Kleever!
Telestrations;2009;4-8;30;1.1;2;46213;noPoints;Stille Post Extrem
Blood on the Clocktower;2022;6-21;120;3.0;2;240980;noPoints;
One Night Ultimate Werewolf;2014;3-10;10;1.4;2;147949;noPoints;
Deception: Murder in Hong Kong;2014;4-12;20;1.6;2;156129;noPoints;
Spyfall;2014;3-8;15;1.2;2;166384;noPoints;Agent Undercover
Sheriff of Nottingham;2014;3-5;60;1.6;2;157969;highest;
Captain Sonar;2016;2-8;60;2.2;2;171131;noPoints;
BANG!;2002;4-7;40;1.6;2;3955;noPoints;
BANG! The Dice Game;2013;3-8;15;1.3;2;143741;noPoints;
Saboteur;2004;3-10;30;1.3;2;9220;highest;
No Thanks!;2004;3-7;20;1.1;2;12942;lowest;Geschenkt|Non Merci!
For Sale;1997;3-6;30;1.3;2;172;highest;
Skull King;2013;2-8;30;1.7;2;150145;highest;
Tichu;1991;4-4;60;2.4;2;215;highest;
Wizard;1984;3-6;45;1.7;2;1465;highest;
Crokinole;1876;2-4;30;1.2;2;521;highest;
KLASK;2014;2-2;10;1.1;2;165722;highest;
Tokaido;2012;2-5;45;1.7;2;123540;highest;
Photosynthesis;2017;2-4;60;2.3;2;218603;highest;
Tiny Towns;2019;1-6;60;2.1;2;265736;highest;
Tiny Epic Galaxies;2015;1-5;45;2.2;2;163967;highest;
Potion Explosion;2015;2-4;45;1.8;2;180974;highest;
Alhambra;2003;2-6;60;2.1;2;6249;highest;Der Palast von Alhambra
Galaxy Trucker;2007;2-4;60;2.3;2;31481;highest;
Flash Point: Fire Rescue;2011;2-6;45;2.2;2;100901;cooperative;
Survive: Escape from Atlantis!;1982;2-4;60;1.7;2;2653;highest;
Arkham Horror;2005;1-8;240;3.6;2;15987;cooperative;
Arkham Horror (Third Edition);2018;1-6;180;3.3;2;257499;cooperative;
Elder Sign;2011;1-8;90;2.3;2;100423;cooperative;
A Game of Thrones: The Board Game (Second Edition);2011;3-6;240;3.7;2;103343;noPoints;
T.I.M.E Stories;2015;2-4;90;2.6;2;146508;cooperative;Time Stories
Castles of Mad King Ludwig;2014;1-4;90;2.6;2;155426;highest;
Suburbia;2012;1-4;90;2.8;2;123260;highest;
Isle of Skye: From Chieftain to King;2015;2-5;50;2.2;2;176494;highest;Isle of Skye
Dice Forge;2017;2-4;45;2.0;2;194594;highest;
Colt Express;2014;2-6;40;1.8;2;158899;highest;
Magic Maze;2017;1-8;15;1.7;2;209778;cooperative;
Tsuro;2005;2-8;20;1.2;2;16992;noPoints;
Fluxx;1997;2-6;30;1.4;2;258;noPoints;
Bananagrams;2006;1-8;15;1.5;2;27225;noPoints;
Boggle;1972;1-8;10;1.5;2;1293;highest;
Pictionary;1985;3-16;90;1.3;2;2281;noPoints;
Taboo;1989;4-10;20;1.2;2;1111;highest;Tabu
Scattergories;1988;2-6;30;1.4;2;2381;highest;
Apples to Apples;1999;4-10;30;1.2;2;74;highest;
Connect Four;1974;2-2;10;1.2;2;2719;noPoints;Connect 4|Vier gewinnt|Puissance 4
Battleship;1931;2-2;30;1.2;2;2425;noPoints;Schiffe versenken|Bataille Navale
The Game of Life;1960;2-6;60;1.2;2;2921;highest;Das Spiel des Lebens
Stratego;1946;2-2;45;1.8;2;1917;noPoints;
Labyrinth;1986;2-4;20;1.3;2;1219;noPoints;The aMAZEing Labyrinth|Das verrückte Labyrinth
Sequence;1982;2-12;30;1.3;2;2375;noPoints;
Cribbage;1630;2-4;30;1.9;2;2398;highest;
Mahjong;1850;3-4;120;2.6;2;2093;highest;Mah-Jongg|麻将|麻雀
Checkers;1150;2-2;30;1.8;2;2083;noPoints;Draughts|Dame
Poker;1810;2-10;60;2.4;2;1115;highest;
Final Girl;2021;1-1;60;2.7;1;277659;cooperative;
Voidfall;2023;1-4;240;4.6;1;337627;highest;
Revive;2022;1-4;120;3.4;1;332772;highest;
Darwin's Journey;2023;1-4;120;3.9;1;322289;highest;
Nucleum;2023;1-4;150;4.2;1;396790;highest;
Carnegie;2022;1-4;120;3.8;1;310873;highest;
Planet Unknown;2022;1-6;80;2.2;1;258779;highest;
Ready Set Bet;2022;2-9;60;1.4;1;351040;highest;
Cat in the Box: Deluxe Edition;2022;2-5;40;2.0;1;345972;highest;
Turing Machine;2022;1-4;20;2.5;1;356123;noPoints;
Thunder Road: Vendetta;2023;2-4;75;2.0;1;342070;noPoints;
Expeditions;2023;1-5;90;3.1;1;379078;highest;
Hadrian's Wall;2021;1-6;60;3.1;1;304783;highest;
Meadow;2021;1-4;90;2.2;1;314491;highest;
Living Forest;2021;1-4;40;2.2;1;328479;noPoints;
Canvas;2021;1-5;30;1.6;1;290236;highest;
Creature Comforts;2022;1-5;45;2.3;1;304051;highest;
Verdant;2022;1-5;60;2.1;1;334065;highest;
boop.;2022;2-2;30;1.4;1;355433;noPoints;
Challengers!;2022;1-8;45;1.8;1;359970;noPoints;
Trio;2021;3-6;15;1.1;1;352515;noPoints;nana
Castle Combo;2024;2-5;25;1.7;1;416851;highest;
Captain Flip;2024;2-5;20;1.2;1;393325;highest;
Next Station: London;2022;1-4;30;1.5;1;353545;highest;
Long Shot: The Dice Game;2022;1-8;25;1.9;1;295374;highest;
Libertalia: Winds of Galecrest;2022;1-6;60;2.2;1;356033;highest;
Beyond the Sun;2020;2-4;120;3.1;1;317985;highest;
Paleo;2020;2-4;60;2.6;1;300531;cooperative;
My City;2020;2-4;30;2.0;1;295486;highest;
The Red Cathedral;2020;1-4;80;2.8;1;227224;highest;
Praga Caput Regni;2020;1-4;150;3.7;1;308765;highest;
Dwellings of Eldervale;2020;1-5;150;3.3;1;271055;highest;
Oath;2021;1-6;150;4.1;1;291572;noPoints;Oath: Chronicles of Empire and Exile
John Company: Second Edition;2022;1-6;240;4.4;1;332686;highest;
Return to Dark Tower;2022;1-4;120;2.6;1;256680;cooperative;
Forgotten Waters;2020;3-7;240;2.1;1;302723;cooperative;
Tainted Grail: The Fall of Avalon;2019;1-4;120;3.3;1;264220;cooperative;
Furnace;2020;2-4;60;2.3;1;318084;highest;
Project L;2020;1-4;40;1.6;1;260180;highest;
Fort;2020;2-4;40;2.4;1;296912;highest;
Dune;2019;2-6;180;4.0;1;283355;noPoints;
Dune;1979;2-6;180;3.5;1;121;noPoints;
The Taverns of Tiefenthal;2019;2-4;60;2.6;1;269207;highest;Die Tavernen im Tiefen Thal
Point Salad;2019;2-6;30;1.2;1;274960;highest;Punktesalat
Draftosaurus;2019;2-5;15;1.2;1;264055;highest;
Space Base;2018;2-5;60;2.1;1;242302;highest;
Gizmos;2018;2-4;50;2.0;1;246192;highest;
Cryptid;2018;3-5;50;2.2;1;246784;noPoints;
Chronicles of Crime;2018;1-4;90;2.1;1;239188;cooperative;
Detective: A Modern Crime Board Game;2018;1-5;180;2.7;1;223321;cooperative;
Western Legends;2018;2-6;90;2.8;1;232405;highest;
Coimbra;2018;2-4;90;3.3;1;245638;highest;
Reef;2018;2-4;45;1.8;1;244228;highest;
Fantasy Realms;2017;2-6;20;1.8;1;223040;highest;Fantastische Reiche
Clans of Caledonia;2017;1-4;120;3.5;1;216132;highest;
Rajas of the Ganges;2017;2-4;75;2.9;1;220877;highest;
Dinosaur Island;2017;1-4;120;3.0;1;221194;highest;
Near and Far;2017;2-4;120;2.9;1;195421;highest;
Above and Below;2015;2-4;90;2.5;1;172818;highest;
Charterstone;2017;1-6;75;2.8;1;197376;highest;
Bärenpark;2017;2-4;45;1.7;1;219513;highest;Bear Park
Queendomino;2017;2-4;25;2.1;1;232043;highest;
Bunny Kingdom;2017;2-4;60;2.3;1;184921;highest;
Ethnos;2017;2-6;60;2.0;1;206718;highest;
Downforce;2017;2-6;40;1.7;1;215311;highest;
NMBR 9;2017;1-4;20;1.3;1;217449;highest;
This War of Mine: The Board Game;2017;1-6;120;3.3;1;188920;cooperative;
Nusfjord;2017;1-5;100;2.8;1;234277;highest;
Flamme Rouge;2016;2-4;45;1.7;1;199478;noPoints;
Yokohama;2016;2-4;90;3.3;1;196340;highest;
Imhotep;2016;2-4;40;2.0;1;191862;highest;
Karuba;2015;2-4;40;1.4;1;183251;highest;
Mombasa;2015;2-4;150;3.9;1;172386;highest;
Arboretum;2015;2-4;30;2.1;1;140934;highest;
Burgle Bros.;2015;1-4;90;2.3;1;172081;cooperative;
The Game;2015;1-5;20;1.3;1;173090;cooperative;
The Grizzled;2015;2-5;30;1.9;1;171668;cooperative;Les Poilus
Roll Player;2016;1-4;90;2.4;1;169426;highest;
Fields of Arle;2014;1-2;120;3.9;1;159675;highest;Arler Erde
Alchemists;2014;2-4;120;3.9;1;161970;highest;
Abyss;2014;2-4;60;2.3;1;155987;highest;
Imperial Settlers;2014;1-4;90;2.8;1;154203;highest;
Deep Sea Adventure;2014;2-6;30;1.2;1;169654;highest;
Port Royal;2014;2-5;50;1.6;1;156009;highest;
King of New York;2014;2-6;40;1.9;1;160499;noPoints;
Russian Railroads;2013;2-4;120;3.4;1;144733;highest;
Nations;2013;1-5;200;3.5;1;126042;highest;
Zombicide;2012;1-6;60;2.5;1;113924;cooperative;
Zombicide: Black Plague;2015;1-6;180;2.4;1;176189;cooperative;
Smash Up;2012;2-4;45;2.0;1;122522;highest;
Mice and Mystics;2012;1-4;90;2.7;1;124708;cooperative;
Legends of Andor;2012;2-4;90;2.8;1;127398;cooperative;Die Legenden von Andor
Seasons;2012;2-4;60;2.8;1;108745;highest;
Descent: Journeys in the Dark (Second Edition);2012;1-5;120;3.2;1;104162;noPoints;
Sentinels of the Multiverse;2011;2-5;60;2.5;1;102652;cooperative;
Kingdom Builder;2011;2-4;45;2.1;1;107529;highest;
Village;2011;2-4;90;3.1;1;104006;highest;
Ora et Labora;2011;1-4;180;3.9;1;70149;highest;
Letters from Whitechapel;2011;2-6;90;2.6;1;59959;noPoints;
Innovation;2010;2-4;60;2.8;1;63888;noPoints;
Hansa Teutonica;2009;2-5;90;3.1;1;43015;highest;
Ghost Stories;2008;1-4;60;2.9;1;37046;cooperative;
Space Alert;2008;1-5;30;2.9;1;38453;cooperative;
Formula D;2008;2-10;60;2.0;1;37904;noPoints;
Jamaica;2007;2-6;60;1.7;1;28023;highest;
The Pillars of the Earth;2006;2-4;120;2.8;1;24480;highest;Die Säulen der Erde
Thurn and Taxis;2006;2-4;60;2.3;1;21790;highest;Thurn und Taxis
Mr. Jack;2006;2-2;30;2.2;1;21763;noPoints;
Commands & Colors: Ancients;2006;2-2;60;2.7;1;14105;highest;
Shadows over Camelot;2005;3-7;90;2.6;1;15062;noPoints;
Ingenious;2004;1-4;45;1.9;1;9674;highest;Einfach Genial
Age of Steam;2002;1-6;120;3.9;1;4098;highest;
Carcassonne: Hunters and Gatherers;2002;2-5;35;2.0;1;4390;highest;
Tikal;1999;2-4;90;2.8;1;54;highest;
Chinatown;1999;3-5;60;2.2;1;47;highest;
Samurai;1998;2-4;60;2.4;1;3;noPoints;
Through the Desert;1998;2-5;45;2.2;1;503;highest;Durch die Wüste
High Society;1995;3-5;30;1.5;1;220;highest;
RoboRally;1994;2-8;120;2.4;1;18;noPoints;
HeroQuest;1989;2-5;90;2.2;1;699;noPoints;
Acquire;1964;2-6;90;2.5;1;5;highest;
Diplomacy;1959;2-7;360;3.3;1;483;noPoints;
Axis & Allies;1981;2-5;180;3.0;1;98;noPoints;
1830: Railways & Robber Barons;1986;2-7;360;4.2;1;421;highest;
Can't Stop;1980;2-4;30;1.1;1;41;noPoints;
Scotland Yard;1983;3-6;45;2.0;1;438;noPoints;
Sherlock Holmes Consulting Detective: The Thames Murders & Other Cases;1981;1-8;120;2.7;1;2511;cooperative;
Exit: The Game – The Abandoned Cabin;2016;1-6;120;2.6;1;203420;cooperative;
Unlock!: Escape Adventures;2017;2-6;75;2.1;1;213460;cooperative;
Friday;2011;1-1;25;2.2;1;43570;cooperative;Freitag
Under Falling Skies;2020;1-1;40;2.4;1;306735;cooperative;
Sprawlopolis;2018;1-4;20;1.8;1;251658;cooperative;
KeyForge: Call of the Archons;2018;2-2;45;2.5;1;257501;noPoints;
Pokémon Trading Card Game;1996;2-2;20;2.1;1;2165;noPoints;Pokémon TCG
Monikers;2015;4-16;60;1.1;1;156546;highest;
Time's Up!;1999;4-18;90;1.2;1;1353;highest;
Concept;2013;4-12;40;1.4;1;147151;highest;
Wits & Wagers;2005;3-7;25;1.2;1;20100;highest;
The Chameleon;2017;3-8;15;1.1;1;227072;noPoints;
A Fake Artist Goes to New York;2011;5-10;20;1.1;1;135779;noPoints;
Cockroach Poker;2004;2-6;20;1.1;1;11971;noPoints;Kakerlakenpoker
The Werewolves of Miller's Hollow;2001;8-18;30;1.3;1;25821;noPoints;Les Loups-Garous de Thiercelieux|Die Werwölfe von Düsterwald
Jungle Speed;1997;2-8;10;1.1;1;8098;noPoints;
Ghost Blitz;2010;2-8;20;1.2;1;83195;highest;Geistesblitz
Anomia;2010;3-6;30;1.1;1;67877;highest;
Happy Salmon;2016;3-6;2;1.0;1;194626;noPoints;
Taco Cat Goat Cheese Pizza;2018;2-8;30;1.0;1;253664;noPoints;
Unstable Unicorns;2017;2-8;45;1.5;1;234190;noPoints;
Here to Slay;2020;2-6;60;1.7;1;299252;noPoints;
Throw Throw Burrito;2019;2-6;15;1.1;1;274533;noPoints;Throw Throw Burrito Original Edition
What Do You Meme?;2016;3-20;90;1.1;1;226610;highest;
Hitster;2022;2-10;30;1.0;1;318243;highest;
Diamant;2005;3-8;30;1.1;1;15512;highest;Incan Gold
Perudo;1800;2-6;30;1.3;1;45;noPoints;Liar's Dice
Pickomino;2005;2-7;20;1.2;1;15818;highest;Heckmeck am Bratwurmeck|Regenwormen
Qwixx;2012;2-5;15;1.1;1;131260;highest;
Zombie Dice;2010;2-99;20;1.1;1;62871;highest;
Skyjo;2015;2-8;45;1.1;1;204135;lowest;
L.L.A.M.A.;2019;2-6;20;1.1;1;266083;lowest;LAMA
Monopoly Deal Card Game;2008;2-5;15;1.3;1;40398;noPoints;Monopoly Deal
Phase 10;1982;2-6;45;1.3;1;1258;noPoints;
Skip-Bo;1967;2-6;20;1.2;1;1269;noPoints;
SET;1988;1-20;30;1.7;1;1198;highest;
Dutch Blitz;1960;2-4;15;1.2;1;148203;highest;
Mille Bornes;1954;2-6;45;1.3;1;590;highest;1000 Bornes
Rack-O;1956;2-4;45;1.2;1;917;highest;
Pit;1903;3-8;90;1.2;1;140;highest;
Farkle;1996;2-6;30;1.2;1;3181;highest;
Cranium;1998;4-16;60;1.5;1;891;noPoints;
Balderdash;1984;2-6;60;1.4;1;163;highest;
Articulate!;1992;4-8;60;1.3;1;6541;noPoints;
Mastermind;1971;2-2;20;1.7;1;2392;noPoints;
Othello;1883;2-2;30;2.1;1;2389;highest;Reversi
Quarto;1991;2-2;20;1.9;1;681;noPoints;
Quoridor;1997;2-4;15;1.8;1;624;noPoints;
Abalone;1987;2-2;30;2.2;1;526;noPoints;Abalone Classic
Upwords;1982;2-4;90;1.8;1;1515;highest;
Guess Who?;1979;2-2;20;1.1;1;4143;noPoints;Wer ist es?|Qui est-ce?
Sorry!;1929;2-4;30;1.2;1;2407;noPoints;
Trouble;1965;2-4;45;1.1;1;1410;noPoints;Frustration
Operation;1965;1-6;10;1.1;1;3737;highest;Docteur Maboul
Mouse Trap;1963;2-4;30;1.1;1;2679;noPoints;
Twister;1966;2-4;10;1.1;1;5894;noPoints;
Candy Land;1949;2-4;30;1.0;1;5048;noPoints;
Chutes and Ladders;-200;2-6;30;1.0;1;5432;noPoints;Snakes and Ladders
Hungry Hungry Hippos;1978;2-4;10;1.0;1;5895;highest;
Pachisi;400;2-6;30;1.2;1;2136;noPoints;Ludo|Parcheesi|Mensch ärgere Dich nicht
Dominoes;1500;2-10;30;1.5;1;2394;highest;
Mexican Train;1994;1-8;20;1.4;1;11634;lowest;
Chinese Checkers;1893;2-6;30;1.6;1;2386;noPoints;Sternhalma
Kalah;700;2-2;10;1.6;1;2448;highest;Mancala
Shogi;1587;2-2;60;3.8;1;2065;noPoints;将棋
Xiangqi;762;2-2;60;3.6;1;2393;noPoints;Chinese Chess|象棋
Bridge;1925;4-4;60;3.9;1;2181;highest;
Euchre;1848;2-7;45;1.7;1;6901;highest;
Canasta;1939;2-6;45;2.0;1;17104;highest;
Rhino Hero;2011;2-5;15;1.0;1;91514;noPoints;
Animal Upon Animal;2005;2-4;15;1.0;1;17329;noPoints;Tier auf Tier
ICECOOL;2016;2-4;30;1.0;1;177524;highest;
Outfoxed!;2014;2-4;20;1.1;1;172931;cooperative;
Sleeping Queens;2005;2-5;20;1.1;1;17053;highest;
Zombie Kidz Evolution;2018;2-4;15;1.3;1;256952;cooperative;
My Little Scythe;2018;1-6;60;2.0;1;226320;highest;
Dragomino;2020;2-4;15;1.1;1;300010;highest;
First Orchard;2009;1-4;10;1.0;1;41302;cooperative;Erster Obstgarten
Hey, That's My Fish!;2003;2-4;20;1.4;1;8203;highest;
Castle Panic;2009;1-6;60;1.7;1;43443;cooperative;
Halli Galli;1990;2-6;10;1.0;1;2944;highest;
Rory's Story Cubes;2005;1-12;20;1.1;1;20545;noPoints;
`;
