// React Native's own URL class neither validates nor normalises, and cannot parse IPv6 hosts.
import {URL} from 'whatwg-url-minimum';

const HTTP_SCHEME_BY_TYPED_SCHEME = {
  https: 'https',
  wss: 'https',
  http: 'http',
  ws: 'http',
};
const ADDRESS_PATTERN = /^(?:([a-z]+):\/+)?\/*([^/?#]*)/;
const BARE_IPV6_PATTERN = /^[\da-f]*:[\da-f]*:[\da-f:.]*$/;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/**
 * Parses an address as a person typed it. Returns the origins that it may mean, most secure first,
 * as `{origin, isSecure}`; the list is empty if `text` is not an address. Loopback counts as secure.
 */
export const parseServerAddress = text => {
  const [, typedScheme, typedHost] = ADDRESS_PATTERN.exec(
    text.normalize('NFKC').trim().toLowerCase(),
  );
  const host = BARE_IPV6_PATTERN.test(typedHost) ? `[${typedHost}]` : typedHost;
  return ['https', 'http']
    .filter(
      scheme =>
        !typedScheme || HTTP_SCHEME_BY_TYPED_SCHEME[typedScheme] === scheme,
    )
    .map(scheme => URL.parse(`${scheme}://${host}`))
    .filter(Boolean)
    .map(url => ({
      origin: url.origin,
      isSecure:
        url.protocol === 'https:' || LOOPBACK_HOST_PATTERN.test(url.hostname),
    }));
};
