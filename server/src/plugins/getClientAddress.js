import proxyAddress from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';

/**
 * Returns the rate limit key of a Node.js request: its IPv4 address or IPv6 /64. `X-Forwarded-For`
 * counts only from a trusted proxy. Fastify's `trustProxy` would not cover socket handshakes.
 */
export function getClientAddress(rawRequest, { trustedProxies = [] }) {
    return normalizeIP(proxyAddress(rawRequest, trustedProxies));
}
