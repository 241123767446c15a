const MESSAGE_BY_REASON = {
    offline: 'You are offline. The picture returns when you are back online.',
    timeout: 'No picture arrived in time.',
    frozen: 'The picture has frozen.',
    ended: 'The camera stopped sending.',
    interrupted: 'The video was interrupted.',
    slowConnection: 'Your connection is too slow for this camera.',
    pageError: 'The server could not open the video.',
    unsupported: 'Live view needs iOS 17.1 or later, or an up-to-date Android System WebView.',
    undecodable: 'An admin can enter the address of a lower-quality stream from this camera.',
};
const CLIENT_FAILURE_REASONS = ['unsupported', 'undecodable'];

export function describeStreamFailure({ reason, serverMessage }) {
    const isClientFailure = CLIENT_FAILURE_REASONS.includes(reason);
    return {
        icon: isClientFailure ? 'cellphone-off' : 'cctv-off',
        title: isClientFailure ? 'Cannot play on this phone' : 'Stream unreachable',
        message: serverMessage ?? MESSAGE_BY_REASON[reason] ?? MESSAGE_BY_REASON.interrupted,
        canReconnect: reason !== 'unsupported',
    };
}
