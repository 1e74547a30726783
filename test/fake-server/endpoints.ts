import { accountEndpoints } from "./nouns/account";
import { authEndpoints } from "./nouns/auth";
import { barcodeEndpoints } from "./nouns/barcodes";
import { catalogEndpoints } from "./nouns/catalog";
import { exportEndpoints } from "./nouns/export";
import { friendEndpoints } from "./nouns/friends";
import { householdEndpoints } from "./nouns/households";
import { importEndpoints } from "./nouns/imports";
import { libraryEndpoints } from "./nouns/library";
import { membershipEndpoints } from "./nouns/membership";
import { nightEndpoints } from "./nouns/nights";
import { offerEndpoints } from "./nouns/offers";
import { photoEndpoints } from "./nouns/photos";
import { profileEndpoints } from "./nouns/profile";
import { rulesEndpoints } from "./nouns/rules";
import { sharingEndpoints } from "./nouns/sharing";
import { storageEndpoints } from "./nouns/storage";
import { syncEndpoints } from "./nouns/sync";

export const endpoints = [
	...accountEndpoints,
	...authEndpoints,
	...barcodeEndpoints,
	...catalogEndpoints,
	...exportEndpoints,
	...friendEndpoints,
	...libraryEndpoints,
	...householdEndpoints,
	...membershipEndpoints,
	...nightEndpoints,
	...offerEndpoints,
	...importEndpoints,
	...photoEndpoints,
	...profileEndpoints,
	...rulesEndpoints,
	...sharingEndpoints,
	...storageEndpoints,
	...syncEndpoints,
];
