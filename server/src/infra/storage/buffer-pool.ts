const SMALLEST_CAPACITY = 4096;

/**
 * A large allocation starts 16 bytes into a page. AMD's Zen 3 copies several times slower when the source and the
 * target lie that close within their pages, as a file's would. This starts a buffer 1 KB into its page.
 */
const OFFSET = 1008;

/** Reading into memory that was used before costs about half of reading into new memory. */
export interface BufferPool {
  /** Undefined when that would put more than the pool's bytes in use. It holds what its last user left. */
  take(size: number): Buffer | undefined;
  giveBack(buffer: Buffer): void;
}

export function createBufferPool(maxBytes: number): BufferPool {
  const sparesByCapacity = new Map<number, ArrayBufferLike[]>();
  let allocated = 0;

  function allocate(capacity: number): ArrayBufferLike | undefined {
    const isFull = (): boolean => allocated + capacity > maxBytes;
    for (const [spareCapacity, spares] of sparesByCapacity) {
      while (isFull() && spares.pop()) allocated -= spareCapacity;
    }
    if (isFull()) return undefined;
    allocated += capacity;
    return Buffer.allocUnsafeSlow(capacity).buffer;
  }

  return {
    take(size) {
      const capacity = capacityFor(OFFSET + size);
      const memory = sparesByCapacity.get(capacity)?.pop() ?? allocate(capacity);
      return memory && Buffer.from(memory, OFFSET, size);
    },
    giveBack({ buffer: memory }) {
      const spares = sparesByCapacity.get(memory.byteLength) ?? [];
      spares.push(memory);
      sparesByCapacity.set(memory.byteLength, spares);
    },
  };
}

/** Four capacities to each doubling: few enough that a spare one usually fits, and at most a fifth is wasted. */
function capacityFor(size: number): number {
  const step = Math.max(SMALLEST_CAPACITY, 2 ** (Math.floor(Math.log2(size)) - 2));
  return Math.max(1, Math.ceil(size / step)) * step;
}
