import { Umzug } from "umzug";
import type { Database } from "./database";
import { library } from "./migrations/0001-library";
import { accounts } from "./migrations/0002-accounts";
import { catalog } from "./migrations/0003-catalog";
import { friends } from "./migrations/0004-friends";
import { photos } from "./migrations/0005-photos";
import { imports } from "./migrations/0006-imports";
import { rules } from "./migrations/0007-rules";
import { barcodes } from "./migrations/0008-barcodes";
import { alternateNames } from "./migrations/0009-alternate-names";
import { ownership } from "./migrations/0010-ownership";
import { catalogLimits } from "./migrations/0011-catalog-limits";
import { restores } from "./migrations/0012-restores";
import { guests } from "./migrations/0013-guests";
import { replacedNotes } from "./migrations/0014-replaced-notes";
import { storage } from "./migrations/0015-storage";
import { copiesAndLoans } from "./migrations/0016-copies-and-loans";
import { groupsAndCampaigns } from "./migrations/0017-groups-and-campaigns";
import { shelfDetails } from "./migrations/0018-shelf-details";
import { playDetails } from "./migrations/0019-play-details";
import { playCampaigns } from "./migrations/0020-play-campaigns";
import { covers } from "./migrations/0021-covers";
import { bgCatalog } from "./migrations/0022-bg-catalog";
import { rulebookPages } from "./migrations/0023-rulebook-pages";
import { sharing } from "./migrations/0024-sharing";
import { challenges } from "./migrations/0025-challenges";
import { importCorrections } from "./migrations/0026-import-corrections";
import { gameNights } from "./migrations/0027-game-nights";
import { overruledPlays } from "./migrations/0028-overruled-plays";
import { importedPreferences } from "./migrations/0029-imported-preferences";
import { importedRules } from "./migrations/0030-imported-rules";
import { importedBarcodes } from "./migrations/0031-imported-barcodes";
import { importPreviews } from "./migrations/0032-import-previews";
import { rereadRulebooks } from "./migrations/0033-reread-rulebooks";
import { playsByGame } from "./migrations/0034-plays-by-game";

const steps = {
	"0001-library": library,
	"0002-accounts": accounts,
	"0003-catalog": catalog,
	"0004-friends": friends,
	"0005-photos": photos,
	"0006-imports": imports,
	"0007-rules": rules,
	"0008-barcodes": barcodes,
	"0009-alternate-names": alternateNames,
	"0010-ownership": ownership,
	"0011-catalog-limits": catalogLimits,
	"0012-restores": restores,
	"0013-guests": guests,
	"0014-replaced-notes": replacedNotes,
	"0015-storage": storage,
	"0016-copies-and-loans": copiesAndLoans,
	"0017-groups-and-campaigns": groupsAndCampaigns,
	"0018-shelf-details": shelfDetails,
	"0019-play-details": playDetails,
	"0020-play-campaigns": playCampaigns,
	"0021-covers": covers,
	"0022-bg-catalog": bgCatalog,
	"0023-rulebook-pages": rulebookPages,
	"0024-sharing": sharing,
	"0025-challenges": challenges,
	"0026-import-corrections": importCorrections,
	"0027-game-nights": gameNights,
	"0028-overruled-plays": overruledPlays,
	"0029-imported-preferences": importedPreferences,
	"0030-imported-rules": importedRules,
	"0031-imported-barcodes": importedBarcodes,
	"0032-import-previews": importPreviews,
	"0033-reread-rulebooks": rereadRulebooks,
	"0034-plays-by-game": playsByGame,
};

/** One transaction under one lock: processes that start together take turns, and a killed one leaves nothing half done. */
export async function migrate(database: Database): Promise<void> {
	await database.inTransaction(async (db) => {
		await db.lock("migrations");
		await db.query(
			"CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)",
		);
		await new Umzug({
			logger: undefined,
			migrations: Object.entries(steps).map(([name, step]) => ({
				name,
				up: () =>
					typeof step === "string"
						? db.sequelize.query(step, { transaction: db.transaction })
						: step(db),
			})),
			storage: {
				executed: async () =>
					(await db.query<{ name: string }>("SELECT name FROM migrations")).map(
						(row) => row.name,
					),
				logMigration: async ({ name }) => {
					await db.query("INSERT INTO migrations VALUES ($name)", { name });
				},
				unlogMigration: async ({ name }) => {
					await db.query("DELETE FROM migrations WHERE name = $name", { name });
				},
			},
		}).up();
	});
}
