export const LEVELS = {
    user: { label: 'User' },
    manager: {
        label: 'Manager',
        description:
            'Arms and disarms, opens every lock, amends the next event, makes access codes and manages everyone except admins.',
    },
    admin: {
        label: 'Admin',
        description:
            'Has every control, including devices, rules, the weekly schedule, other admins and deleting the site.',
    },
};
