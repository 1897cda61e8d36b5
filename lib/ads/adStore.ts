import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AdService, BannerLoadResult, Creative, TrackingStatus } from './AdService';

const MIN_REQUEST_INTERVAL_MS = 60_000;

export type AdState = {
  trackingStatus: TrackingStatus;
  /** Null until a request succeeds, and again after one fails. */
  creative: Creative | null;
  /** Call on each screen appearance. Sends at most one request per `MIN_REQUEST_INTERVAL_MS`. */
  requestBanner(): Promise<void>;
  applyLoadResult(result: BannerLoadResult): void;
  refreshTrackingStatus(): Promise<void>;
};

/** The rules for banner requests and the tracking prompt, for any `AdService`. */
export function createAdStore(ads: AdService | null, canShowAds: () => boolean): StoreApi<AdState> {
  let nextRequestTime = 0;
  let hasPrompted = false;

  return createStore<AdState>((set, get) => {
    /** A status that cannot be read is not consent. */
    async function applyTrackingStatus(status: Promise<TrackingStatus>): Promise<void> {
      set({ trackingStatus: await status.catch(() => 'restricted' as const) });
    }

    return {
      trackingStatus: 'notDetermined',
      creative: null,

      async requestBanner() {
        if (!ads || !canShowAds() || Date.now() < nextRequestTime) return;
        // Blocks other calls for as long as the prompt stays open.
        nextRequestTime = Infinity;
        await get().refreshTrackingStatus();
        if (get().trackingStatus === 'notDetermined' && !hasPrompted && canShowAds()) {
          hasPrompted = true;
          await applyTrackingStatus(ads.requestTracking());
        }
        nextRequestTime = Date.now() + MIN_REQUEST_INTERVAL_MS;
        if (canShowAds()) ads.showBanner(get().trackingStatus === 'authorized');
      },

      applyLoadResult(result) {
        set({ creative: result.ok ? result.creative : null });
      },

      async refreshTrackingStatus() {
        if (ads) await applyTrackingStatus(ads.getTrackingStatus());
      },
    };
  });
}
