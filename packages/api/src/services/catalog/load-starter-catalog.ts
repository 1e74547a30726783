import type { Database } from "@lidlift/db/database";

export async function loadStarterCatalog(_db: Database): Promise<void> {}
