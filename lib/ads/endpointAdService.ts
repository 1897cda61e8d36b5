import { createEmitter } from '@/lib/createEmitter';

import type { AdService, BannerLoadResult } from './AdService';
import { fetchCreative } from './fetchCreative';
import { getTrackingStatus, openTrackingSettings, requestTracking } from './systemTracking';

/** Serves banners from the publisher's `endpoint`, whose contract is in docs/release.md. */
export function createEndpointAdService(endpoint: string): AdService {
  const loadResults = createEmitter<BannerLoadResult>();
  return {
    showBanner(personalised) {
      fetchCreative(endpoint, personalised).then(
        (creative) => loadResults.emit({ ok: true, creative }),
        () => loadResults.emit({ ok: false }),
      );
    },
    onLoadResult: loadResults.subscribe,
    getTrackingStatus,
    requestTracking,
    openTrackingSettings,
  };
}
