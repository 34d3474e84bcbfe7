import { refuseUnless } from './rules/refusal.js';
import { setting } from './settings.js';

/** Every viewer's phone fetches these, so only our own media store may be named. */
export function checkImageUrls(urls) {
  // Parsing resolves "/../" and ends a bare host with a slash, so neither can escape a prefix.
  const prefixes = setting('IMAGE_URL_PREFIXES')
    .split(',')
    .map(prefix => new URL(prefix).href);
  const isOurs = url =>
    URL.canParse(url) &&
    prefixes.some(
      prefix => url.startsWith(prefix) && new URL(url).href.startsWith(prefix),
    );
  refuseUnless(urls.every(isOurs), 'image_not_allowed');
}
