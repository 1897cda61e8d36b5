export type TrackingStatus = 'notDetermined' | 'denied' | 'authorized' | 'restricted';

export type Creative = {
  /** A `data:` URI. React Native sends cookies with a remote image, so none is ever loaded. */
  image: string;
  link: string;
  altText: string;
  /** Size in points. The banner keeps the aspect ratio when it scales the image. */
  width: number;
  height: number;
};

export type BannerLoadResult = { ok: true; creative: Creative } | { ok: false };

/** The ad provider. No method accepts text, so note contents cannot reach a provider. */
export interface AdService {
  /** Starts a banner request. The outcome goes to the `onLoadResult` listeners. */
  showBanner(personalised: boolean): void;
  /** Returns the function that removes `listener`. */
  onLoadResult(listener: (result: BannerLoadResult) => void): () => void;
  getTrackingStatus(): Promise<TrackingStatus>;
  /** Shows the system's tracking prompt, on a platform that has one. */
  requestTracking(): Promise<TrackingStatus>;
  openTrackingSettings(): Promise<void>;
}
