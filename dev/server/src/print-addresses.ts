import { networkInterfaces } from "node:os";

interface Addresses {
	appPort: number;
	apiUrl: string;
	mailboxUrl: string;
	sampleEmails: readonly string[];
}

function phoneAddresses(appPort: number): string {
	const network = Object.values(networkInterfaces())
		.flat()
		.find((found) => found?.family === "IPv4" && !found.internal);
	if (!network) return "connect this computer to a network, and start again";
	const host = `${network.address}:${appPort}`;
	return `exp://${host} in Expo Go, or http://${host} in a browser`;
}

export function printAddresses({
	appPort,
	apiUrl,
	mailboxUrl,
	sampleEmails,
}: Addresses): void {
	console.log(`
  Lidlift is running. Ctrl-C ends it.

  On this computer  http://localhost:${appPort}
  On a phone        ${phoneAddresses(appPort)}
  Mailbox           ${mailboxUrl} (sign-in codes arrive here)
  API               ${apiUrl}/api

  Sign in with any address, or as ${sampleEmails.join(", ")}
  BoardGameGeek usernames to import: hobbyist, newcomer
`);
}
