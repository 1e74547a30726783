/** Model-compiled. Each row takes its id from the first other source that has its name. */
export const EXPANSION_TABLE = `
name;year;players;minutes;baseBggIds;otherNames
CATAN: Seafarers;1997;3-4;90;13;Seafarers of Catan|Catan: Seefahrer
CATAN: Cities & Knights;1998;3-4;120;13;Catan: Städte & Ritter
CATAN: 5-6 Player Extension;1996;5-6;120;13;CATAN: 5-6 Player Expansion
CATAN: Traders & Barbarians;2007;2-4;90;13;
CATAN: Explorers & Pirates;2013;2-4;120;13;
Carcassonne: Expansion 1 – Inns & Cathedrals;2002;2-6;60;822;Carcassonne: Inns & Cathedrals
Carcassonne: Expansion 2 – Traders & Builders;2003;2-6;60;822;Carcassonne: Traders & Builders
Carcassonne: Expansion 3 – The Princess & The Dragon;2005;2-6;60;822;Carcassonne: The Princess & The Dragon
Carcassonne: Expansion 4 – The Tower;2006;2-6;60;822;Carcassonne: The Tower
Carcassonne: Expansion 5 – Abbey & Mayor;2007;2-6;60;822;Carcassonne: Abbey & Mayor
Carcassonne: The River;2001;2-5;45;822;
Wingspan: European Expansion;2019;1-5;70;266192;
Wingspan: Oceania Expansion;2020;1-5;70;266192;
Pandemic: On the Brink;2009;2-5;45;30549;
Pandemic: In the Lab;2013;1-6;45;30549;
Pandemic: State of Emergency;2015;2-4;45;30549;
Ticket to Ride: USA 1910;2006;2-5;60;9209;
Ticket to Ride: Europa 1912;2009;2-5;60;14996;
Ticket to Ride Map Collection 1: Asia + Legendary Asia;2011;2-6;60;9209|14996;Ticket to Ride Map Collection: Volume 1 – Team Asia & Legendary Asia
Ticket to Ride Map Collection 2: India + Switzerland;2011;2-4;60;9209|14996;Ticket to Ride Map Collection: Volume 2 – India & Switzerland
Ticket to Ride Map Collection 5: United Kingdom & Pennsylvania;2015;2-5;60;9209|14996;Ticket to Ride Map Collection: Volume 5 – United Kingdom & Pennsylvania
Azul: Crystal Mosaic;2020;2-4;45;230802;
7 Wonders: Leaders;2011;2-7;40;68448;
7 Wonders: Cities;2012;2-8;40;68448;
7 Wonders: Babel;2014;2-7;40;68448;
7 Wonders: Armada;2018;3-7;40;68448;
7 Wonders Duel: Pantheon;2016;2-2;30;173346;
7 Wonders Duel: Agora;2020;2-2;30;173346;
Terraforming Mars: Prelude;2018;1-5;120;167791;
Terraforming Mars: Hellas & Elysium;2017;1-5;120;167791;
Terraforming Mars: Venus Next;2017;1-5;120;167791;
Terraforming Mars: Colonies;2018;1-5;120;167791;
Terraforming Mars: Turmoil;2019;1-5;150;167791;
Terraforming Mars: Prelude 2;2024;1-5;120;167791;
Dominion: Seaside;2009;2-4;30;36218|209418;
Dominion: Prosperity;2010;2-4;30;36218|209418;
Dominion: Alchemy;2010;2-4;30;36218|209418;
Dominion: Hinterlands;2011;2-4;30;36218|209418;
Dominion: Dark Ages;2012;2-4;30;36218|209418;
Dominion: Adventures;2015;2-4;30;36218|209418;
Dominion: Empires;2016;2-4;30;36218|209418;
Scythe: Invaders from Afar;2016;1-7;140;169786;
Scythe: The Wind Gambit;2017;1-7;140;169786;
Scythe: The Rise of Fenris;2018;1-5;150;169786;
Scythe: Encounters;2018;1-5;115;169786;
Splendor: Cities of Splendor;2017;2-4;30;148228;Cities of Splendor
Everdell: Pearlbrook;2019;1-4;80;199792;
Everdell: Spirecrest;2019;1-4;100;199792;
Everdell: Bellfaire;2019;1-6;120;199792;
Everdell: Newleaf;2022;1-4;120;199792;
Everdell: Mistwood;2022;1-4;120;199792;
Gloomhaven: Forgotten Circles;2019;1-4;120;174430;
Root: The Riverfolk Expansion;2018;1-6;90;237182;
Root: The Underworld Expansion;2020;2-6;90;237182;
Root: The Marauder Expansion;2022;2-6;90;237182;
Root: The Clockwork Expansion;2020;1-4;90;237182;
Root: The Exiles and Partisans Deck;2020;2-6;90;237182;
Spirit Island: Branch & Claw;2017;1-4;120;162886;
Spirit Island: Jagged Earth;2020;1-6;120;162886;
Spirit Island: Nature Incarnate;2023;1-6;120;162886;
Ark Nova: Marine Worlds;2023;1-4;150;342942;
Ark Nova: Zoo Map Pack 1;2022;1-4;150;342942;
Cascadia: Landmarks;2023;1-6;60;295947;
King of Tokyo: Power Up!;2012;2-6;30;70323;
King of Tokyo: Halloween;2013;2-6;30;70323;
Dixit: Quest;2010;3-6;30;39856;
Dixit: Origins;2013;3-6;30;39856;
Dixit: Daydreams;2014;3-6;30;39856;
Dixit: Memories;2015;3-6;30;39856;
Agricola: Farmers of the Moor;2009;1-5;150;31260;
Dune: Imperium – Rise of Ix;2022;1-4;120;316554;
Dune: Imperium – Immortality;2022;1-4;120;316554;
Dune: Imperium – Bloodlines;2025;1-4;120;397598|316554;
Lost Ruins of Arnak: Expedition Leaders;2021;1-4;120;312484;
Lost Ruins of Arnak: The Missing Expedition;2023;1-4;120;312484;
The Quacks of Quedlinburg: The Herb Witches;2019;2-5;45;244521;Quacks: The Herb Witches
The Quacks of Quedlinburg: The Alchemists;2020;2-4;45;244521;Quacks: The Alchemists
Small World: Cursed!;2009;2-5;80;40692;
Small World: Grand Dames of Small World;2009;2-5;80;40692;
Small World: Be Not Afraid...;2010;2-5;80;40692;
Power Grid: Benelux/Central Europe;2006;2-6;120;2651;
Power Grid: France/Italy;2005;2-6;120;2651;
Power Grid: China/Korea;2008;2-6;120;2651;
Viticulture: Tuscany Essential Edition;2016;1-6;150;183394;Tuscany Essential Edition
Viticulture: Moor Visitors Expansion;2016;1-6;90;183394;
Viticulture World: Cooperative Expansion;2022;1-6;110;183394;
Lords of Waterdeep: Scoundrels of Skullport;2013;2-6;120;110327;
Concordia: Salsa;2015;2-5;120;124361;
Concordia: Britannia / Germania;2014;2-5;100;124361;
Great Western Trail: Rails to the North;2018;2-4;150;193738;
Heat: Heavy Rain;2024;1-7;60;366013;
Heat: Tunnel Vision;2025;1-7;60;366013;
Kingdomino: Age of Giants;2018;2-5;25;204583;
Munchkin 2: Unnatural Axe;2002;3-6;90;1927;
Munchkin 3: Clerical Errors;2003;3-6;90;1927;
Betrayal at House on the Hill: Widow's Walk;2016;3-6;60;10547;
Arkham Horror: The Card Game – The Dunwich Legacy: Expansion;2017;1-4;120;205637;
Arkham Horror: The Card Game – The Path to Carcosa: Expansion;2017;1-4;120;205637;
Marvel Champions: The Card Game – The Rise of Red Skull;2020;1-4;90;285774;
Marvel Champions: The Card Game – Sinister Motives;2022;1-4;90;285774;
Marvel Champions: The Card Game – Mutant Genesis;2022;1-4;90;285774;
Sagrada: 5 & 6 Player Expansion;2018;1-6;60;199561;
Sagrada: The Great Facades – Passion;2019;1-4;45;199561;
Santorini: Golden Fleece;2016;2-4;20;194655;
Mysterium: Hidden Signs;2016;2-7;42;181304;
Mysterium: Secrets & Lies;2017;2-7;42;181304;
Clank!: Sunken Treasures;2017;2-4;60;201808;
Clank!: The Mummy's Curse;2018;2-4;60;201808;
Race for the Galaxy: The Gathering Storm;2008;1-5;60;28143;
Race for the Galaxy: Rebel vs Imperium;2009;2-6;60;28143;
Blood Rage: Gods of Ásgard;2015;2-4;90;170216;
Blood Rage: Mystics of Midgard;2015;2-4;90;170216;
Blood Rage: 5th Player Expansion;2015;2-5;90;170216;
Terra Mystica: Fire & Ice;2014;2-5;150;120677;
Terra Mystica: Merchants of the Seas;2019;2-5;150;120677;
Hive: The Mosquito;2007;2-2;20;2655;
Hive: The Ladybug;2010;2-2;20;2655;
Hive: The Pillbug;2013;2-2;20;2655;
Exploding Kittens: Imploding Kittens;2016;2-6;15;172225;Imploding Kittens
Exploding Kittens: Streaking Kittens;2018;2-5;15;172225;
Mansions of Madness: Second Edition – Streets of Arkham: Expansion;2017;1-5;180;205059;
Mansions of Madness: Second Edition – Beyond the Threshold: Expansion;2017;1-5;180;205059;
Eldritch Horror: Forsaken Lore;2014;1-8;240;146021;
Eldritch Horror: Mountains of Madness;2014;1-8;240;146021;
Eldritch Horror: Under the Pyramids;2015;1-8;240;146021;
Star Wars: Rebellion – Rise of the Empire;2017;2-4;240;187645;
Twilight Imperium: Fourth Edition – Prophecy of Kings;2020;3-8;480;233078;
A Feast for Odin: The Norwegians;2018;1-4;120;177736;
Orléans: Trade & Intrigue;2016;2-5;90;164928;
Orléans: Invasion;2015;1-5;120;164928;
Five Tribes: The Artisans of Naqala;2015;2-4;90;157354;
Takenoko: Chibis;2015;2-4;45;70919;
Machi Koro: Harbor;2012;2-5;40;143884;Machi Koro: Harbor Expansion
PARKS: Nightfall;2021;1-5;70;266524;PARKS: Nightfall Expansion
Cosmic Encounter: Cosmic Incursion;2010;3-6;120;39463;
Cosmic Encounter: Cosmic Conflict;2011;3-6;120;39463;
`;
