import { randomUUID } from 'node:crypto';

export function buildAccessCode(lock, fields) {
    return {
        id: randomUUID(),
        lockId: lock.id,
        lockName: lock.name,
        lockType: lock.type,
        label: 'Scaffold delivery',
        validFrom: '2040-01-12T08:00:00.000Z',
        validTo: '2040-01-12T17:00:00.000Z',
        createdBy: randomUUID(),
        createdByName: 'Test Manager',
        revoked: false,
        status: 'active',
        lastUsedAt: null,
        ...fields,
    };
}
