import { z } from 'zod';

import type { Creative } from './AdService';

const REQUEST_TIMEOUT_MS = 8_000;
const MAX_IMAGE_URI_LENGTH = 300_000;

const creativeSchema = z.object({
  image: z
    .string()
    .max(MAX_IMAGE_URI_LENGTH)
    .regex(/^data:image\/(png|jpeg|webp);base64,/),
  link: z.url().startsWith('https://'),
  altText: z.string().trim().min(1).max(200),
  width: z.int().positive(),
  height: z.int().positive(),
});

/** Rejects on a network error, a timeout, a status outside 2xx or an invalid response body. */
export async function fetchCreative(endpoint: string, personalised: boolean): Promise<Creative> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const url = new URL(endpoint);
    url.searchParams.set('personalised', String(personalised));
    const response = await fetch(url.href, {
      credentials: 'omit',
      headers: { Accept: 'application/json' },
      signal: controller.signal,
    });
    if (!response.ok) throw new Error(`The ad endpoint returned HTTP status ${response.status}.`);
    return creativeSchema.parse(await response.json());
  } finally {
    clearTimeout(timeoutId);
  }
}
