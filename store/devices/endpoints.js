import { api } from '../api';

const DEVICE_PATH = '/sites/{siteId}/devices/{deviceId}';

export const devicesApi = api.injectEndpoints({
    endpoints: (build) => ({
        getDevice: build.query({ query: (pathParams) => ({ path: DEVICE_PATH, pathParams }) }),
        pairDevice: build.mutation({
            query: ({ siteId, ...body }) => ({
                method: 'POST',
                path: '/sites/{siteId}/devices',
                pathParams: { siteId },
                body,
            }),
        }),
        updateDevice: build.mutation({
            query: ({ siteId, deviceId, ...body }) => ({
                method: 'PATCH',
                path: DEVICE_PATH,
                pathParams: { siteId, deviceId },
                body,
            }),
        }),
        deleteDevice: build.mutation({
            query: (pathParams) => ({ method: 'DELETE', path: DEVICE_PATH, pathParams }),
        }),
    }),
});

export const {
    useGetDeviceQuery,
    usePairDeviceMutation,
    useUpdateDeviceMutation,
    useDeleteDeviceMutation,
} = devicesApi;
