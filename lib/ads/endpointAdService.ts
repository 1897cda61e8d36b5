import { z } from 'zod';

import { createEmitter } from '@/lib/createEmitter';

import type { AdService, BannerLoadResult } from './AdService';
import { fetchCreative } from './fetchCreative';
import { getTrackingStatus, openTrackingSettings, requestTracking } from './systemTracking';

/** Serves banners from the publisher's `endpoint`, whose contract is in docs/release.md. */
export function createEndpointAdService(endpoint: string): AdService {
  if (!z.url().safeParse(endpoint).success) {
    throw new Error(`EXPO_PUBLIC_AD_ENDPOINT must be an absolute URL; received "${endpoint}".`);
  }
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
