/** The other processes that use the same database. Whatever passes between them is plain data. */
export interface Peers {
  /** False while this process is cut off from the others, and so hears nothing. */
  readonly isLinked: boolean;
  /** Reaches every process, this one included. From `afterCommit`, all hear it in the order of the commits. */
  broadcast(topic: string, data: unknown): void;
  /** Reaches the other processes only, at once. It is lost for one that is cut off. */
  tell(topic: string, data: unknown): void;
  listen<Data>(topic: string, listener: (data: Data) => void): void;
  /** Called when broadcasts may have been missed. */
  onGap(listener: () => void): void;
  /** Whether this process has the duty. The first to ask keeps it until it lets go, stops or dies. */
  claim(duty: string): Promise<boolean>;
  release(duty: string): void;
}
