import { RuleError } from '@roadtill/core';

const SERVER_URL_PATTERN = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Accepts an address as people type or paste it: without a scheme, with a trailing slash, or from the portal. */
export function normalizeServerUrl(text) {
  const address = text.trim();
  const url = (address.includes('://') ? address : `https://${address}`)
    .replace(/^https?/i, (scheme) => scheme.toLowerCase())
    .replace(/([^/])\/portal(\/.*)?$/, '$1')
    .replace(/\/+$/, '');
  if (SERVER_URL_PATTERN.test(url)) return url;
  const message = 'Enter the server’s address, such as https://sales.example.com.';
  throw new RuleError('invalid', message, { field: 'serverUrl' });
}
