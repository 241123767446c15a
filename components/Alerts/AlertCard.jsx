import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { GAP } from '../../constants/layout';
import { useApiAction } from '../../hooks/useApiAction';
import { useAcknowledgeAlertMutation } from '../../store/alerts/endpoints';
import { selectIsOnline } from '../../store/connection/slice';
import { selectSite } from '../../store/sites/slice';
import { getAlertAppearance } from '../../utils/alerts';
import { getTintedSurface } from '../../utils/colors';
import { joinParts } from '../../utils/text';
import { formatForeignTimeZone, formatPastTime } from '../../utils/time';
import Button from '../Button';
import Card from '../Card';
import InlineMessage from '../InlineMessage';
import Row from '../Row';

function AcknowledgeButton({ alert }) {
    const isOnline = useSelector(selectIsOnline);
    const runAction = useApiAction();
    const [acknowledgeAlert, { isLoading }] = useAcknowledgeAlertMutation();
    return (
        <Button
            label="Acknowledge"
            icon="check"
            variant="secondary"
            isSmall
            isLoading={isLoading}
            disabled={!isOnline}
            onPress={() => runAction(acknowledgeAlert({ siteId: alert.siteId, alertId: alert.id }))}
        />
    );
}

function AlertCard({ alert, now }) {
    const timeZone = useSelector((state) => selectSite(state, alert.siteId)?.timeZone);
    if (!timeZone) return null;
    const { icon, color } = getAlertAppearance(alert);
    const isAcknowledged = alert.acknowledgedAt !== null;

    return (
        <Card
            role="group"
            aria-label={alert.message}
            style={[styles.card, !isAcknowledged && getTintedSurface(color)]}
        >
            <Row
                icon={icon}
                iconColor={isAcknowledged ? COLORS.neutral : color}
                title={alert.message}
                subtitle={joinParts(
                    alert.siteName,
                    formatPastTime(alert.createdAt, timeZone, now),
                    formatForeignTimeZone(alert.createdAt, timeZone),
                )}
                accessibilityHint="Opens the site"
                onPress={() => router.push(`/sites/${alert.siteId}`)}
            />
            {isAcknowledged ? (
                <InlineMessage icon="user-check" color={COLORS.actionText}>
                    {joinParts(
                        alert.acknowledgedByName,
                        formatPastTime(alert.acknowledgedAt, timeZone, now),
                    )}
                </InlineMessage>
            ) : (
                <AcknowledgeButton alert={alert} />
            )}
        </Card>
    );
}

export default memo(AlertCard);

const styles = StyleSheet.create({
    card: { marginBottom: GAP, paddingTop: 4, paddingBottom: 14 },
});
