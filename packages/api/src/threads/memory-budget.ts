interface Waiter {
	sizeMb: number;
	resolve(): void;
}

/** A semaphore that counts megabytes. Reservations are granted in arrival order, so small ones cannot starve a large one. */
export class MemoryBudget {
	private readonly waiters: Waiter[] = [];

	/** `reclaimMemory` is called whenever the first waiting reservation does not fit. */
	constructor(
		private availableMb: number,
		private readonly reclaimMemory: () => void,
	) {}

	get hasWaiters(): boolean {
		return this.waiters.length > 0;
	}

	async withReservation<T>(sizeMb: number, work: () => Promise<T>): Promise<T> {
		await new Promise<void>((resolve) => {
			this.waiters.push({ sizeMb, resolve });
			this.grantReservations();
		});
		try {
			return await work();
		} finally {
			this.availableMb += sizeMb;
			this.grantReservations();
		}
	}

	private grantReservations(): void {
		for (const { sizeMb, resolve } of [...this.waiters]) {
			if (sizeMb > this.availableMb) return this.reclaimMemory();
			this.availableMb -= sizeMb;
			this.waiters.shift();
			resolve();
		}
	}
}
