import ipaddr from 'ipaddr.js';
import { createStreamError } from './errors.js';

// A connection to an unspecified address reaches the server itself.
const REFUSED_RANGES = ['loopback', 'linkLocal', 'unspecified', 'multicast', 'broadcast'];

function isInNetwork(address, cidr) {
    const [network, prefixLength] = ipaddr.parseCIDR(cidr);
    return address.kind() === network.kind() && address.match(network, prefixLength);
}

function isAllowed(address, allowedNetworks) {
    if (allowedNetworks.length === 0) return !REFUSED_RANGES.includes(address.range());
    return allowedNetworks.some((cidr) => isInNetwork(address, cidr));
}

/**
 * Returns an allowed IP address of `hostname`, formatted for a URL. The caller connects to that
 * address, because a second lookup could give another.
 * @param lookup Has the signature of `lookup` in `node:dns/promises`.
 */
export async function resolveDestination(hostname, { allowedNetworks, lookup }) {
    const records = await lookup(hostname.replace(/^\[|\]$/g, ''), { all: true }).catch(() => {
        throw createStreamError('unknownHost');
    });
    // `process` converts an IPv4-mapped IPv6 address to IPv4.
    const destination = records
        .map((record) => ipaddr.process(record.address))
        .find((address) => isAllowed(address, allowedNetworks));
    if (!destination) throw createStreamError('refusedAddress');
    return destination.kind() === 'ipv6' ? `[${destination}]` : destination.toString();
}
