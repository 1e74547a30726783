/** No foreign key: an archive can have a play whose campaign was deleted before the export. */
export const playCampaigns = "ALTER TABLE plays ADD campaign_id uuid";
