import { authEndpoints } from "./nouns/auth";
import { catalogEndpoints } from "./nouns/catalog";
import { exportEndpoints } from "./nouns/export";
import { gameEndpoints } from "./nouns/games";
import { photoEndpoints } from "./nouns/photos";
import { playEndpoints } from "./nouns/plays";
import { profileEndpoints } from "./nouns/profile";
import { rulesEndpoints } from "./nouns/rules";
import { shelfEndpoints } from "./nouns/shelf";
import { syncEndpoints } from "./nouns/sync";

export const endpoints = [
	...authEndpoints,
	...catalogEndpoints,
	...exportEndpoints,
	...gameEndpoints,
	...photoEndpoints,
	...playEndpoints,
	...profileEndpoints,
	...rulesEndpoints,
	...shelfEndpoints,
	...syncEndpoints,
];
