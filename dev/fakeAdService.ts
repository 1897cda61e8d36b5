import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AdService, BannerLoadResult, TrackingStatus } from '@/lib/ads/AdService';
import { createEmitter } from '@/lib/createEmitter';

import sampleCreative from './sampleCreative.json';

type FakeAdState = {
  /** With 'unset', the dev entry launches like a build without EXPO_PUBLIC_AD_ENDPOINT. */
  endpoint: 'set' | 'unset';
  banner: 'loaded' | 'failed' | 'hang';
  tracking: TrackingStatus;
  /** The status that the simulated user picks in the tracking prompt. */
  promptAnswer: 'authorized' | 'denied';
  promptCount: number;
  /** The complete argument list of each `showBanner` call. */
  requests: unknown[][];
};

export type FakeAdService = AdService & StoreApi<FakeAdState>;

/** An in-memory ad provider. `setState` selects its outcomes; `getState` shows what it recorded. */
export function createFakeAdService(initialState?: Partial<FakeAdState>): FakeAdService {
  const store = createStore<FakeAdState>(() => ({
    endpoint: 'set',
    banner: 'loaded',
    tracking: 'notDetermined',
    promptAnswer: 'denied',
    promptCount: 0,
    requests: [],
    ...initialState,
  }));
  const loadResults = createEmitter<BannerLoadResult>();

  return {
    ...store,
    showBanner(...request) {
      const { banner, requests } = store.getState();
      store.setState({ requests: [...requests, request] });
      if (banner === 'loaded') loadResults.emit({ ok: true, creative: sampleCreative });
      if (banner === 'failed') loadResults.emit({ ok: false });
    },
    onLoadResult: loadResults.subscribe,
    getTrackingStatus: async () => store.getState().tracking,
    async requestTracking() {
      const { promptAnswer, promptCount } = store.getState();
      store.setState({ tracking: promptAnswer, promptCount: promptCount + 1 });
      return promptAnswer;
    },
    // The fake has no settings screen; the `tracking` field stands in for the system setting.
    openTrackingSettings: async () => {},
  };
}
