// This file imports no package, so that it can explain a missing one.
const UNREACHABLE_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EHOSTUNREACH', 'ETIMEDOUT'];
// PostgreSQL's codes for a refused role, a wrong password, no such database and no privilege.
const REFUSED_ERROR_CODES = ['28000', '28P01', '3D000', '42501'];

function describeStartError({ code, message, port, address, stack, syscall }) {
    if (code === 'ERR_MODULE_NOT_FOUND' && message.startsWith('Cannot find package')) {
        return 'The server\'s packages are missing. Run "npm ci --prefix server".';
    }
    if (code === 'EADDRINUSE') {
        return `Port ${port} is taken. Stop the program that uses it, then start again.`;
    }
    if (syscall === 'listen') {
        return `Cannot listen on ${address}. Set DEV_HOST to an address of this computer, or unset it.`;
    }
    if (UNREACHABLE_ERROR_CODES.includes(code)) {
        return 'PostgreSQL is not reachable. Start it, or set DATABASE_URL to its address.';
    }
    if (REFUSED_ERROR_CODES.includes(code) || message.startsWith('SASL')) {
        return `PostgreSQL refused (${message}). Set DATABASE_URL to a role that can create databases.`;
    }
    return stack;
}

try {
    const { runDevServer } = await import('./runDevServer.js');
    await runDevServer();
} catch (error) {
    console.error(describeStartError(error));
    process.exit(1);
}
