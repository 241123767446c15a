import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { ACTIONS } from '../../constants/devices';
import { CARD_PADDING, GAP } from '../../constants/layout';
import { useApiAction } from '../../hooks/useApiAction';
import { useNow } from '../../hooks/useNow';
import { selectIsOnline } from '../../store/connection/slice';
import { useUpdateRuleMutation } from '../../store/rules/endpoints';
import { getDeviceIcon } from '../../utils/devices';
import {
    describeAction,
    describeLastRun,
    describeRule,
    describeTrigger,
    getTriggerState,
} from '../../utils/rules';
import Card from '../Card';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import StyledText from '../StyledText';
import Toggle from '../Toggle';

/** `rule` has its `triggerDevice` and `targetDevice`. */
export default function RuleCard({ site, rule, onEdit }) {
    const { triggerDevice, triggerEvent, targetDevice, action, enabled } = rule;
    const isOnline = useSelector(selectIsOnline);
    const now = useNow();
    const runAction = useApiAction();
    const [updateRule, { isLoading }] = useUpdateRuleMutation();
    const iconColor = enabled ? COLORS.actionText : COLORS.neutral;
    const lastRunText = describeLastRun(rule, site.timeZone, now);
    const sentence = describeRule({
        ...rule,
        triggerDeviceName: triggerDevice.name,
        targetDeviceName: targetDevice.name,
    });

    function handleToggle(isEnabled) {
        return runAction(updateRule({ siteId: site.id, ruleId: rule.id, enabled: isEnabled }));
    }

    // The switch is a sibling of the card, so that a screen reader reaches both.
    return (
        <View style={styles.item}>
            <Card aria-label={`${sentence}. ${lastRunText}`} onPress={onEdit}>
                <View style={styles.icons}>
                    <IconBadge
                        icon={getDeviceIcon(triggerDevice.type, getTriggerState(triggerEvent))}
                        color={iconColor}
                    />
                    <Icon name="arrow-right" size={16} color={COLORS.label} />
                    <IconBadge
                        icon={getDeviceIcon(targetDevice.type, ACTIONS[action].state)}
                        color={iconColor}
                    />
                </View>
                <StyledText color={COLORS.secondaryText}>
                    {describeTrigger(triggerDevice.name, triggerEvent)}
                </StyledText>
                <StyledText variant="subtitle" color={enabled ? COLORS.text : COLORS.secondaryText}>
                    {describeAction(targetDevice.name, action)}
                </StyledText>
                <StyledText variant="small" color={COLORS.secondaryText} style={styles.lastRun}>
                    {lastRunText}
                </StyledText>
            </Card>
            <View style={styles.toggle}>
                <Toggle
                    label={sentence}
                    value={enabled}
                    disabled={!isOnline || isLoading}
                    onChange={handleToggle}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    item: { marginBottom: GAP },
    icons: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 10 },
    lastRun: { marginTop: 8 },
    toggle: { position: 'absolute', top: CARD_PADDING, right: CARD_PADDING },
});
