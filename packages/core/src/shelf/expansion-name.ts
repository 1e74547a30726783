/** On Wingspan's own page, "Wingspan: Asia" is just "Asia". */
export function expansionName(name: string, baseName: string): string {
	if (!name.toLowerCase().startsWith(baseName.toLowerCase())) return name;
	return (
		name.slice(baseName.length).match(/^(?::|\s[–—-])\s+(\S.*)$/)?.[1] ?? name
	);
}
