import { queryRows } from '../database/query.js';
import { changeEachSite } from '../sites/changeEachSite.js';

// Every site transaction ends with `superviseSite`, so an empty one does the due work.
function checkSite() {}

export async function superviseSites(context) {
    const sites = await queryRows(context.pool, 'SELECT id FROM sites WHERE next_check_at <= $1', [
        context.getNow(),
    ]);
    await changeEachSite(
        context,
        sites.map((site) => site.id),
        checkSite,
    );
}
