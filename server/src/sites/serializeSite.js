import { getPermissions } from '../members/permissions.js';
import { getEffectiveRearmAt } from '../supervision/recorderStates.js';

/** The fields that are the same for every member, as sent in `site:cctv`. */
export function serializeSiteState(site) {
    return {
        id: site.id,
        name: site.name,
        timeZone: site.timeZone,
        invertColours: site.invertColours,
        createdBy: site.createdBy,
        stateVersion: site.stateVersion,
        hasLiveView: site.rtspUrl !== null,
        ...site.deviceSummary,
        lastEventId: site.lastEventId,
        lastEventAt: site.lastEventAt,
        nextEvent: site.nextEvent,
        skippedOverrides: site.skippedOverrides,
        scheduledCctvState: site.scheduledCctvState,
        problems: site.problems,
        rearmDelayMinutes: site.rearmDelayMinutes,
        rearmAt: getEffectiveRearmAt(site),
    };
}

/** @param memberSite A site row joined with the caller's membership. */
export function serializeSite(memberSite) {
    const permissions = getPermissions(memberSite);
    return {
        ...serializeSiteState(memberSite),
        level: memberSite.level,
        permissions,
        rtspUrl: permissions.canEditCamera ? memberSite.rtspUrl : null,
        hasRtspCredentials:
            permissions.canEditCamera && memberSite.encryptedRtspCredentials !== null,
    };
}
