/** Identifies the delivery that a wake-up asks the server to examine. */
export interface WakeUp {
  accountId: string;
  deliveryId: string;
}

/** Best effort: a wake-up may arrive early, late, twice or never. */
export interface WakeUpQueue {
  enqueueWakeUp(wakeUp: WakeUp, dueAt: number): Promise<void>;
}
