import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { GAP } from '../../constants/layout';
import { selectSiteOptions } from '../../store/sites/selectors';
import { selectSites } from '../../store/sites/slice';
import { formatCount } from '../../utils/text';
import InlineMessage from '../InlineMessage';
import OptionSheet from '../OptionSheet';
import Row from '../Row';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';
import InvertColoursRow from './InvertColoursRow';

const MAX_LISTED_SITE_COUNT = 10;

const selectEditableSiteOptions = createSelector(
    [selectSites, selectSiteOptions],
    (sites, options) => options.filter((option, index) => sites[index].permissions.canEditSite),
);

const renderSite = ({ value, label }) => (
    <InvertColoursRow key={value} siteId={value} siteName={label} />
);

/** Shows the switch of one site at a time, chosen from a searchable list. */
function SiteChooser({ options }) {
    const [isChoosing, setIsChoosing] = useState(false);
    const [siteId, setSiteId] = useState(null);
    const chosenOption = options.find(({ value }) => value === siteId);

    return (
        <>
            <RowGroup>
                <Row
                    icon="magnify"
                    title="Choose a site"
                    subtitle={formatCount(options.length, 'site')}
                    onPress={() => setIsChoosing(true)}
                />
                {chosenOption && renderSite(chosenOption)}
            </RowGroup>
            <OptionSheet
                visible={isChoosing}
                title="Invert colours"
                searchLabel="Search sites"
                options={options}
                value={siteId}
                onChange={setSiteId}
                onClose={() => setIsChoosing(false)}
            />
        </>
    );
}

export default function InvertColoursSettings() {
    const options = useSelector(selectEditableSiteOptions, shallowEqual);
    if (options.length === 0) return null;

    return (
        <>
            <SectionLabel>Invert colours</SectionLabel>
            <View style={styles.section}>
                {options.length > MAX_LISTED_SITE_COUNT ? (
                    <SiteChooser options={options} />
                ) : (
                    <RowGroup>{options.map(renderSite)}</RowGroup>
                )}
                <InlineMessage icon="info">
                    This changes the colours for everyone on the site.
                </InlineMessage>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    section: { gap: GAP },
});
