import { DEVICE_TYPES } from '../constants/devices';

export const DEVICE_TYPE_OPTIONS = Object.entries(DEVICE_TYPES).map(([value, { label, icon }]) => ({
    value,
    label,
    icon,
}));

export function createDeviceOption({ id, name, type }) {
    const { label, icon } = DEVICE_TYPES[type];
    return { value: id, label: name, description: label, icon };
}
