/** Model-compiled. `games` holds starter names, and `value` the roles or factions in that box. */
export const ROLE_TABLE = `
games;value
1960: The Making of the President;Kennedy|Nixon
7 Wonders|7 Wonders (Second Edition)|7 Wonders: Architects;Alexandria|Babylon|Ephesus|Giza|Halicarnassus|Olympia|Rhodes
7 Wonders: Armada;Syracuse
7 Wonders: Cities;Byzantium|Petra
7 Wonders: Leaders;Rome
A Game of Thrones: The Board Game (Second Edition);Baratheon|Greyjoy|Lannister|Martell|Stark|Tyrell
Aeon's End;Adelheim|Brama|Jian|Kadir|Lash|Mist|Phaedraxa|Xaxos
Android: Netrunner;Anarch|Criminal|Shaper|Haas-Bioroid|Jinteki|NBN|Weyland Consortium
Ankh: Gods of Egypt;Amun|Anubis|Isis|Osiris|Ra
Arkham Horror: The Card Game;Agnes Baker|Daisy Walker|Roland Banks|"Skids" O'Toole|Wendy Adams
Arkham Horror: The Card Game – The Dunwich Legacy: Expansion;"Ashcan" Pete|Jenny Barnes|Jim Culver|Rex Murphy|Zoey Samaras
Arkham Horror: The Card Game – The Path to Carcosa: Expansion;Akachi Onyele|Lola Hayes|Mark Harrigan|Minh Thi Phan|Sefina Rousseau|William Yorick
Axis & Allies;Germany|Japan|Soviet Union|United Kingdom|United States
BANG!|BANG! The Dice Game;Sheriff|Deputy|Outlaw|Renegade
Battlestar Galactica: The Board Game;Human|Cylon
Betrayal at House on the Hill;Hero|Traitor
Blood on the Clocktower;Townsfolk|Outsider|Minion|Demon|Traveller|Storyteller
Blood Rage;Bear|Raven|Serpent|Wolf
Blood Rage: 5th Player Expansion;Ram
Captain Sonar;Captain|First mate|Engineer|Radio operator
Chaos in the Old World;Khorne|Nurgle|Slaanesh|Tzeentch
Chess;White|Black
Clans of Caledonia;Buchanan|Campbell|Cunningham|Fergusson|MacDonald|MacKenzie|Robertson|Stewart
Clue;Green|Mustard|Peacock|Plum|Scarlett|White
Codenames|Codenames: Pictures;Spymaster|Operative
Colt Express;Belle|Cheyenne|Django|Doc|Ghost|Tuco
Cthulhu Wars;Black Goat|Crawling Chaos|Great Cthulhu|Yellow Sign
Cuba Libre;Government|26 July|Directorio|Syndicate
Deception: Murder in Hong Kong;Forensic scientist|Investigator|Murderer|Accomplice|Witness
Descent: Journeys in the Dark (Second Edition);Overlord|Healer|Mage|Scout|Warrior
Diplomacy;Austria-Hungary|England|France|Germany|Italy|Russia|Turkey
Disney Villainous;Captain Hook|Jafar|Maleficent|Prince John|Queen of Hearts|Ursula
Disney Villainous: Evil Comes Prepared;Ratigan|Scar|Yzma
Disney Villainous: Wicked to the Core;Dr. Facilier|Evil Queen|Hades
Dominant Species;Amphibians|Arachnids|Birds|Insects|Mammals|Reptiles
Dune;Atreides|Bene Gesserit|Emperor|Fremen|Harkonnen|Spacing Guild
Dune: Imperium;Paul Atreides|Duke Leto Atreides|Baron Vladimir Harkonnen|Glossu "The Beast" Rabban|Count Ilban Richese|Helena Richese|Earl Memnon Thorvald|Countess Ariana Thorvald
Dune: Imperium – Rise of Ix;Archduke Armand Ecaz|Ilesa Ecaz|Prince Rhombur Vernius|Tessia Vernius|Viscount Hundro Moritani|"Princess" Yuna Moritani
Dune: Imperium – Uprising;Feyd-Rautha Harkonnen|Gurney Halleck|Lady Amber Metulli|Lady Jessica|Lady Margot Fenring|Muad'Dib|Princess Irulan|Shaddam Corrino IV|Staban Tuek
Dune: War for Arrakis;Atreides|Harkonnen
Eclipse|Eclipse: Second Dawn for the Galaxy;Terran|Descendants of Draco|Eridani Empire|Hydran Progress|Mechanema|Orion Hegemony|Planta
Eldritch Horror;Akachi Onyele|Charlie Kane|Diana Stanley|Jacqueline Fine|Jim Culver|Leo Anderson|Lily Chen|Lola Hayes|Mark Harrigan|Norman Withers|Silas Marsh|Trish Scarborough
Fire in the Lake;US|ARVN|NVA|VC
Flash Point: Fire Rescue;CAFS firefighter|Driver/operator|Fire captain|Generalist|Hazmat technician|Imaging technician|Paramedic|Rescue specialist
Forbidden Desert;Archeologist|Climber|Explorer|Meteorologist|Navigator|Water carrier
Forbidden Island;Diver|Engineer|Explorer|Messenger|Navigator|Pilot
Frosthaven;Banner Spear|Blinkblade|Boneshaper|Deathwalker|Drifter|Geminate
Fury of Dracula (Third/Fourth Edition)|Fury of Dracula (Second Edition);Dracula|Dr. John Seward|Lord Godalming|Mina Harker|Van Helsing
Gaia Project;Ambas|Bal T'aks|Bescods|Firaks|Geodens|Gleens|Hadsch Hallas|Itars|Ivits|Lantids|Nevlas|Taklons|Terrans|Xenos
Gloomhaven;Brute|Cragheart|Mindthief|Scoundrel|Spellweaver|Tinkerer
Gloomhaven: Forgotten Circles;Diviner
Gloomhaven: Jaws of the Lion;Demolitionist|Hatchet|Red Guard|Voidwarden
Go|Othello;Black|White
Harry Potter: Hogwarts Battle;Harry Potter|Hermione Granger|Neville Longbottom|Ron Weasley
Hegemony: Lead Your Class to Victory;Working class|Middle class|Capitalist class|State
HeroQuest;Barbarian|Dwarf|Elf|Wizard|Game master
Imperial Settlers;Barbarians|Egyptians|Japanese|Romans
Legends of Andor;Archer|Dwarf|Warrior|Wizard
Letters from Whitechapel;Jack|Police
Lords of Waterdeep;City Guard|Harpers|Knights of the Shield|Red Sashes|Silverstars
Lost Ruins of Arnak: Expedition Leaders;Baroness|Captain|Explorer|Falconer|Mystic|Professor
Lost Ruins of Arnak: The Missing Expedition;Journalist|Mechanic
Mage Knight Board Game;Arythea|Goldyx|Norowas|Tovak
Mansions of Madness: Second Edition;Agatha Crane|Carson Sinclair|Father Mateo|Minh Thi Phan|Preston Fairmont|Rita Young|Wendy Adams|William Yorick
Marvel Champions: The Card Game;Black Panther|Captain Marvel|Iron Man|She-Hulk|Spider-Man
Marvel Champions: The Card Game – Mutant Genesis;Colossus|Shadowcat
Marvel Champions: The Card Game – Sinister Motives;Ghost-Spider|Spider-Man (Miles Morales)
Marvel Champions: The Card Game – The Rise of Red Skull;Hawkeye|Spider-Woman
Marvel United;Ant-Man|Black Widow|Captain America|Captain Marvel|Hulk|Iron Man|Wasp
Mechs vs. Minions;Corki|Heimerdinger|Tristana|Ziggs
Memoir '44;Allies|Axis
Mice and Mystics;Collin|Filch|Lily|Maginos|Nez|Tilda
Mr. Jack;Jack|Detective
Mysterium;Ghost|Psychic
Nemesis;Captain|Mechanic|Pilot|Scientist|Scout|Soldier
Oath;Chancellor|Citizen|Exile
Obsession;Asquith|Cavendish|Ponsonby|York
One Night Ultimate Werewolf;Villager|Werewolf|Seer|Robber|Troublemaker|Tanner|Drunk|Hunter|Mason|Insomniac|Minion|Doppelgänger
Pandemic;Contingency planner|Dispatcher|Medic|Operations expert|Quarantine specialist|Researcher|Scientist
Pandemic Legacy: Season 1;Dispatcher|Generalist|Medic|Researcher|Scientist
Pandemic: On the Brink;Archivist|Containment specialist|Epidemiologist|Field operative|Generalist|Troubleshooter|Bio-terrorist
Pandemic: Reign of Cthulhu;Detective|Doctor|Driver|Hunter|Magician|Occultist|Reporter
Rising Sun;Bonsai|Dragonfly|Koi|Lotus|Turtle
Robinson Crusoe: Adventures on the Cursed Island;Carpenter|Cook|Explorer|Soldier
Root;Marquise de Cat|Eyrie Dynasties|Woodland Alliance|Vagabond
Root: The Marauder Expansion;Lord of the Hundreds|Keepers in Iron
Root: The Riverfolk Expansion;Lizard Cult|Riverfolk Company
Root: The Underworld Expansion;Underground Duchy|Corvid Conspiracy
Scotland Yard;Mister X|Detective
Scythe;Crimea|Nordic|Polania|Rusviet|Saxony
Scythe: Invaders from Afar;Albion|Togawa
Secret Hitler;Liberal|Fascist|Hitler
Sentinels of the Multiverse;Absolute Zero|Bunker|Fanatic|Haka|Legacy|Ra|Tachyon|Tempest|The Visionary|The Wraith
Shadows over Camelot;Loyal knight|Traitor
Sky Team;Pilot|Co-pilot
Slay the Spire: The Board Game;Ironclad|Silent|Defect|Watcher
Spirit Island;A Spread of Rampant Green|Bringer of Dreams and Nightmares|Lightning's Swift Strike|Ocean's Hungry Grasp|River Surges in Sunlight|Shadows Flicker Like Flame|Thunderspeaker|Vital Strength of the Earth
Spirit Island: Branch & Claw;Keeper of the Forbidden Wilds|Sharp Fangs Behind the Leaves
Spirit Island: Jagged Earth;Fractured Days Split the Sky|Grinning Trickster Stirs Up Trouble|Lure of the Deep Wilderness|Many Minds Move as One|Shifting Memory of Ages|Shroud of Silent Mist|Starlight Seeks Its Form|Stone's Unyielding Defiance|Vengeance as a Burning Plague|Volcano Looming High
Star Wars: Rebellion|Star Wars: Imperial Assault|Star Wars: The Deckbuilding Game|Star Wars: X-Wing Miniatures Game;Empire|Rebels
Tapestry;Alchemists|Architects|The Chosen|Craftsmen|Entertainers|Futurists|Heralds|Historians|Inventors|Isolationists|Leaders|Merrymakers|Militants|Mystics|Nomads|Traders
Terra Mystica;Alchemists|Auren|Chaos Magicians|Cultists|Darklings|Dwarves|Engineers|Fakirs|Giants|Halflings|Mermaids|Nomads|Swarmlings|Witches
Terra Mystica: Fire & Ice;Acolytes|Dragonlords|Ice Maidens|Riverwalkers|Shapeshifters|Yetis
Terraforming Mars;Beginner Corporation|CrediCor|EcoLine|Helion|Interplanetary Cinematics|Inventrix|Mining Guild|PhoboLog|Saturn Systems|Teractor|Tharsis Republic|ThorGate|United Nations Mars Initiative
Terraforming Mars: Colonies;Aridor|Arklight|Polyphemos|Poseidon|Stormcraft Incorporated
Terraforming Mars: Prelude;Cheung Shing Mars|Point Luna|Robinson Industries|Valley Trust|Vitor
Terraforming Mars: Turmoil;Lakefront Resorts|Pristar|Septem Tribus|Terralabs Research|Utopia Invest
Terraforming Mars: Venus Next;Aphrodite|Celestic|Manutech|Morning Star Inc.|Viron
The Lord of the Rings: Duel for Middle-earth;Fellowship|Sauron
The Lord of the Rings: Journeys in Middle-earth;Aragorn|Beravor|Bilbo|Elena|Gimli|Legolas
The Resistance;Resistance|Spy
The Resistance: Avalon;Loyal servant|Merlin|Percival|Minion of Mordred|Assassin|Mordred|Morgana|Oberon
The Werewolves of Miller's Hollow;Villager|Werewolf|Fortune teller|Hunter|Cupid|Witch|Little girl|Thief|Moderator
Too Many Bones;Boomer|Patches|Picket|Tantrum
Twilight Imperium: Fourth Edition;Arborec|Barony of Letnev|Clan of Saar|Embers of Muaat|Emirates of Hacan|Federation of Sol|Ghosts of Creuss|L1Z1X Mindnet|Mentak Coalition|Naalu Collective|Nekro Virus|Sardakk N'orr|Universities of Jol-Nar|Winnu|Xxcha Kingdom|Yin Brotherhood|Yssaril Tribes
Twilight Imperium: Fourth Edition – Prophecy of Kings;Argent Flight|Empyrean|Mahact Gene-Sorcerers|Naaz-Rokha Alliance|Nomad|Titans of Ul|Vuil'raith Cabal
Twilight Struggle;USA|USSR
Undaunted: Normandy;United States|Germany
Unmatched: Battle of Legends, Volume One;Alice|King Arthur|Medusa|Sinbad
Unmatched: Cobble & Fog;Dracula|Invisible Man|Jekyll & Hyde|Sherlock Holmes
Unmatched: Robin Hood vs. Bigfoot;Robin Hood|Bigfoot
Vast: The Crystal Caverns;Knight|Goblins|Dragon|Cave|Thief
War of the Ring: Second Edition;Free Peoples|Shadow
Watergate;Editor|Nixon
Zombicide;Amy|Doug|Josh|Ned|Phil|Wanda
Zombicide: Black Plague;Ann|Baldric|Clovis|Nelly|Samson|Silas
`;
