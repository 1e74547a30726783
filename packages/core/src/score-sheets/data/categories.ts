/** Model-compiled. `games` holds starter names. A sheet's rows add up to the total, so "(−)" marks a row that is entered as a negative number. */
export const CATEGORY_TABLE = `
games;value
1830: Railways & Robber Barons;Cash|Shares|Private companies
7 Wonders|7 Wonders (Second Edition);Military|Treasury|Wonder|Civilian|Commercial|Guilds|Science
7 Wonders Duel;Civilian|Science|Commercial|Guilds|Wonders|Progress|Coins|Military
7 Wonders: Architects;Wonder|Cat|Blue cards|Military|Progress
A Feast for Odin;Ships|Emigrations|Exploration boards|Sheds and houses|Sheep and cattle|Occupations|Silver|Final income|English Crown|Uncovered spaces (−)|Thing penalty (−)
Above and Below;Advancement track|Buildings|Reputation|Card bonuses
Abyss;Locations|Lords|Allies|Monsters
Agricola|Agricola (Revised Edition);Fields|Pastures|Grain|Vegetables|Sheep|Wild boar|Cattle|Unused spaces (−)|Fenced stables|Rooms|Family members|Cards|Bonus points|Begging (−)
Agricola: All Creatures Big and Small;Animals|Sheep bonus|Pig bonus|Cow bonus|Horse bonus|Farm expansions|Buildings
Akropolis;Houses|Markets|Barracks|Temples|Gardens|Stones
Alhambra;First scoring|Second scoring|Third scoring
Architects of the West Kingdom;Buildings|Cathedral|Virtue|Debts (−)|Gold and marble|Silver|Prison (−)
Ark Nova;Appeal|Conservation value
Azul;Score track|Rows|Columns|Colors
Azul: Summer Pavilion;Score track|Stars|Numbers|Leftover tiles (−)
Brass: Birmingham;Canal links|Canal industries|Rail links|Rail industries
Brass: Lancashire;Canal links|Canal industries|Rail links|Rail industries|Money
Bunny Kingdom;Harvest 1|Harvest 2|Harvest 3|Harvest 4|Parchments
Bärenpark;Animal houses|Enclosures|Bear statues|Achievements
Calico;Design goals|Cats|Buttons
Carcassonne;Score track|Unfinished roads|Unfinished cities|Unfinished monasteries|Fields
Cartographers;Spring|Summer|Fall|Winter
Cascadia;Bears|Elk|Salmon|Hawks|Foxes|Mountains|Forests|Prairies|Wetlands|Rivers|Habitat bonuses|Nature tokens
Castle Combo;Top row|Middle row|Bottom row|Keys
Castles of Mad King Ludwig;Score track|Depleted stacks|King's favors|Bonus cards|Money
CATAN;Settlements|Cities|Longest road|Largest army|Victory point cards
Caverna: The Cave Farmers;Animals|Missing animal types (−)|Grain|Vegetables|Rubies|Dwarfs|Unused spaces (−)|Furnishings, pastures and mines|Bonus points|Gold|Begging (−)
Century: Golem Edition;Golems|Coins|Crystals
Century: Spice Road;Point cards|Coins|Spices
Champions of Midgard;Glory track|Destiny cards|Enemy sets|Runes|Longship|Favor|Coins|Blame (−)
Citadels;Districts|All five types|Completed city|Unique district bonuses
Clank! In! Space!: A Deck-Building Adventure;Artifact|Other tokens|Credits|Cards
Clank!: A Deck-Building Adventure|Clank!: Catacombs;Artifacts|Other tokens|Gold|Cards
Clans of Caledonia;Glory|Basic goods|Processed goods|Money|Hops|Cotton, tobacco and sugar|Exports|Settlements
Coloretto;Three best colors|Other colors (−)|+2 cards
Colt Express;Purses|Jewels|Strongboxes|Gunslinger
Concordia;Vesta|Jupiter|Saturnus|Mercurius|Mars|Minerva|Concordia card
Dominion|Dominion (Second Edition)|Dominion: Intrigue;Estates|Duchies|Provinces|Other cards|Curses (−)
Downforce;Racing payouts|Betting payouts|Auction costs (−)
Earth;Cards|Events|Compost|Sprouts|Growth|Terrain bonuses|Ecosystems|Fauna|First full island
Eclipse|Eclipse: Second Dawn for the Galaxy;Reputation|Ambassadors|Sectors|Monoliths|Discoveries|Technologies|Species bonus|Traitor (−)
Everdell;Cards|Point tokens|Prosperity bonuses|Journey|Events
Faraway;Regions|Sanctuaries
Finspan;Weekly achievements|Game-end abilities|Fish|Consumed fish|Eggs and young|Schools
Five Tribes;Coins|Viziers|Elders|Djinns|Tiles|Palm trees|Palaces|Merchandise
For Sale;Checks|Coins
Forest Shuffle;Trees|Top and bottom|Left and right|Cave
Gaia Project;Score track|Final scoring tiles|Research|Resources
Gizmos;Gizmos|Point tokens
Grand Austria Hotel;Score track|Staff|Occupied rooms|Money and kitchen|Waiting guests (−)
Great Western Trail|Great Western Trail: Second Edition;Money|Buildings|City crests|Stations|Hazards|Cattle|Objectives|Station masters|Workers|Player board|Job market token
Hadrian's Wall;Renown|Piety|Valour|Discipline|Path cards|Disdain (−)
Hansa Teutonica;Prestige track|Abilities|Bonus markers|Coellen table|Cities|Network
Harmonies;Trees|Mountains|Fields|Buildings|Water|Animals|Nature's spirit
Imperial Settlers;Score track|Common locations|Faction locations
It's a Wonderful World;Cards|Combos|Generals|Financiers
Kingdom Builder;Card 1|Card 2|Card 3|Castles
Kingdomino;Wheat fields|Forests|Lakes|Grasslands|Swamps|Mines|Bonuses
Le Havre;Buildings|Ships|Building bonuses|Cash|Loans (−)
Lords of Waterdeep;Score track|Adventurers|Gold|Lord bonus
Lorenzo il Magnifico;Score track|Territories|Characters|Ventures|Military|Resources|Excommunication (−)
Lost Ruins of Arnak;Research|Temple|Idols|Guardians|Cards|Fear (−)
Orléans;Coins|Goods|Trading stations and citizens
PARKS;Parks|Photos|Year bonus|First hiker
Patchwork;Buttons|7×7 tile|Empty spaces (−)
Photosynthesis;Scoring tokens|Light points
Potion Explosion;Potions|Skill tokens|Little help (−)
Puerto Rico;Victory point chips|Buildings|Large building bonuses
Qwixx;Red|Yellow|Green|Blue|Penalties (−)
Race for the Galaxy;Cards|Victory point chips|End-game bonuses
Raiders of the North Sea;Score track|Valkyrie track|Armour track|Offerings|Crew|Plunder
Railroad Ink: Deep Blue Edition;Exits|Longest highway|Longest railway|Central spaces|Errors (−)|Rivers or lakes
Roll for the Galaxy;Tiles|Victory point chips|End-game bonuses
Roll Player;Attributes|Class dice|Alignment|Backstory|Armor|Traits
Sagrada;Public objective 1|Public objective 2|Public objective 3|Private objective|Favor tokens|Open spaces (−)
San Juan|San Juan (Second Edition);Buildings|Chapel|Large building bonuses
Scythe;Coins|Stars|Territories|Resources|Structure bonus
Seasons;Crystals|Cards in play|Cards in hand (−)|Bonus track (−)
Sheriff of Nottingham;Legal goods|Contraband|Gold|King and queen bonuses
Splendor;Cards|Nobles
Stone Age;Score track|Culture cards|Farmers|Tool makers|Hut builders|Shamans|Resources
Suburbia;Population|Goals|Money
Sushi Go Party!;Round 1|Round 2|Round 3|Desserts
Sushi Go!;Round 1|Round 2|Round 3|Puddings
Takenoko;Plots|Gardener|Panda|Emperor
Targi;Point tokens|Tribe cards|Card bonuses|Row bonuses
Terra Mystica;Score track|Cults|Area|Resources
Terraforming Mars;Terraform rating|Awards|Milestones|Greeneries|Cities|Cards
Terraforming Mars: Ares Expedition;Terraform rating|Forests|Cards
That's Pretty Clever!;Yellow|Blue|Green|Orange|Purple|Foxes
The Castles of Burgundy;Score track|Unsold goods|Silver|Workers|Yellow tiles
The Isle of Cats;Cat families|Rare treasures|Lessons|Public lessons|Rats (−)|Unfilled rooms (−)
The Search for Planet X;First theories|Asteroids|Comets|Gas clouds|Dwarf planets|Planet X
The Voyages of Marco Polo;Score track|Goal cards|Coins|Beijing|Goods|Most contracts
Thurn and Taxis;Carriage|Bonus tiles|Unplaced houses (−)
Ticket to Ride;Routes|Completed tickets|Failed tickets (−)|Longest path
Ticket to Ride: Europe;Routes|Completed tickets|Failed tickets (−)|Stations|Longest path
Ticket to Ride: London;Routes|Completed tickets|Failed tickets (−)|Districts
Ticket to Ride: New York;Routes|Completed tickets|Failed tickets (−)|Attractions
Ticket to Ride: Nordic Countries;Routes|Completed tickets|Failed tickets (−)|Globetrotter
Ticket to Ride: Rails & Sails;Score track|Completed tickets|Failed tickets (−)|Harbors|Unbuilt harbors (−)
Tiny Epic Galaxies;Planets|Empire|Secret mission
Tiny Towns;Cottages|Orange buildings|Green buildings|Gray buildings|Yellow buildings|Black buildings|Monument|Empty squares (−)
Twice as Clever!;Silver|Yellow|Blue|Green|Pink|Foxes
Tyrants of the Underdark;Sites|Total control|Trophy hall|Deck|Inner circle|Point tokens
Tzolk'in: The Mayan Calendar;Score track|Corn and resources|Crystal skulls|Monuments
Underwater Cities;Score track|Metropolis|End-scoring cards|Cities|Resources
Village;Score track|Travel|Council|Church|Chronicle|Customers|Coins
Welcome To...;City plans|Parks|Pools|Temp agency|Estates|Bis (−)|Permit refusals (−)
Wingspan;Birds|Bonus cards|End-of-round goals|Eggs|Food on cards|Tucked cards
Wingspan Asia;Birds|Bonus cards|End-of-round goals|Eggs|Food on cards|Tucked cards|Duet map
Wyrmspan;Dragon Guild|Dragons|End-game abilities|Eggs|Cached resources|Tucked cards|Public objectives|Leftover coins and items
Yahtzee;Ones|Twos|Threes|Fours|Fives|Sixes|Upper bonus|Three of a kind|Four of a kind|Full house|Small straight|Large straight|Yahtzee|Chance|Yahtzee bonus
Zooloretto;Enclosures|Vending stalls|Barn (−)
`;

/** Model-compiled. The rows that an expansion adds to its base game's sheet. */
export const EXPANSION_CATEGORY_TABLE = `
games;value
7 Wonders Duel: Agora;Senate
7 Wonders Duel: Pantheon;Divinities|Grand temples
7 Wonders: Armada;Naval conflicts|Fleet|Islands
7 Wonders: Babel;Babel
7 Wonders: Cities;Cities|Debts (−)
7 Wonders: Leaders;Leaders
A Feast for Odin: The Norwegians;Horses and pigs
Agricola: Farmers of the Moor;Horses
Carcassonne: Expansion 2 – Traders & Builders;Trade goods
Cascadia: Landmarks;Landmarks
CATAN: Cities & Knights;Metropolises|Defender of Catan|Merchant
CATAN: Seafarers;Scenario points
Dominion: Empires;Point tokens|Landmarks
Dominion: Prosperity;Colonies|Point tokens
Everdell: Bellfaire;Garland awards
Everdell: Newleaf;Visitors
Everdell: Pearlbrook;Wonders|Adornments|Pearls
Everdell: Spirecrest;Expedition|Discoveries
Five Tribes: The Artisans of Naqala;Artisans|Precious items
Kingdomino: Age of Giants;Quests
Lords of Waterdeep: Scoundrels of Skullport;Corruption (−)
Race for the Galaxy: The Gathering Storm|Race for the Galaxy: Rebel vs Imperium;Goals
Takenoko: Chibis;Baby pandas
Terraforming Mars: Turmoil;Chairman and party leaders
Ticket to Ride: USA 1910;Globetrotter
Wingspan: Oceania Expansion;Nectar
`;
