/** Rejects writes after `close`, so that a late response cannot write after a wipe. */
export class WriteGuard {
  isClosed = false;
  private readonly activeWrites = new Set<Promise<void>>();

  async runWrite(write: () => Promise<void>): Promise<void> {
    if (this.isClosed)
      throw new Error('Cannot write: the local store is closed.');
    const writing = write();
    this.activeWrites.add(writing);
    await writing.finally(() => this.activeWrites.delete(writing));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([...this.activeWrites]);
  }
}
