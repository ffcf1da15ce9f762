/** Makes a storage stand-in fail as a device does. */
export class FaultInjector {
  /** While true, writing a file fails. Renaming and deleting still work. */
  isDiskFull = false;
  isReadFailing = false;
  /** The writes, renames and deletions attempted so far. */
  mutationCount = 0;
  private lastPermittedMutation = Infinity;
  private lastMutationWithSpace = Infinity;

  /** Lets `mutationCount` more mutations succeed and fails every later one, as if the process were killed. */
  interruptAfter(mutationCount: number): void {
    this.lastPermittedMutation = this.mutationCount + mutationCount;
  }

  fillDiskAfter(mutationCount: number): void {
    this.lastMutationWithSpace = this.mutationCount + mutationCount;
  }

  /** Whether the latest mutation was cut short, as opposed to never started. */
  get isPartialWrite(): boolean {
    return this.isDiskFull || this.mutationCount === this.lastPermittedMutation + 1;
  }

  checkRead(path: string): void {
    if (this.isReadFailing) throw new Error(`EIO: cannot read "${path}"`);
  }

  checkMutation(path: string): void {
    if (this.mutationCount === this.lastMutationWithSpace) this.isDiskFull = true;
    this.mutationCount += 1;
    if (this.mutationCount > this.lastPermittedMutation) throw new Error(`Interrupted at "${path}"`);
  }

  checkWrite(path: string): void {
    this.checkMutation(path);
    if (this.isDiskFull) throw new Error(`ENOSPC: no space left to write "${path}"`);
  }
}
