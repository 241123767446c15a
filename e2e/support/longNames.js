// Each name has the greatest length that the server accepts, 60 characters.
export const LONG_SITE_NAME = 'Northumberland Industrial Estate Overflow Storage Compound B';
export const LONG_DEVICE_NAME = 'North perimeter vehicle gate beside the weighbridge and wash';
export const LONG_CODE_LABEL = 'Scaffolding contractors for the north warehouse roof repairs';

// The test provider derives a display name of 60 characters from this address.
export const LONG_EMAIL =
    'alexandra.wilhelmina.featherstonehaugh.cholmondeley.montague@example.com';
