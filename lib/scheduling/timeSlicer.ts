const SLICE_DURATION_MS = 8;

export type TimeSlicer = {
  isSliceExpired(): boolean;
  /** Lets the event loop handle input and rendering, then starts a new slice. */
  waitForNextSlice(): Promise<void>;
};

export function createTimeSlicer(): TimeSlicer {
  let sliceStartMs = performance.now();
  return {
    isSliceExpired: () => performance.now() - sliceStartMs >= SLICE_DURATION_MS,

    async waitForNextSlice() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    },
  };
}
