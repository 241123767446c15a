import { useState } from 'react';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import PreferenceRow from './PreferenceRow';

function describeCategory({ types }, preferences) {
    const enabledCount = types.filter((type) => preferences[type]).length;
    if (enabledCount === 0) return 'All off';
    return enabledCount === types.length
        ? `All ${enabledCount} on`
        : `${enabledCount} of ${types.length} on`;
}

export default function AlertCategoryRow({ category, preferences }) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <Row
                icon={category.icon}
                title={category.label}
                subtitle={describeCategory(category, preferences)}
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet
                visible={isSheetOpen}
                title={category.label}
                subtitle="Alerts that are off still appear under the bell."
                onClose={() => setIsSheetOpen(false)}
            >
                <RowGroup>
                    {category.types.map((type) => (
                        <PreferenceRow key={type} name={type} preferences={preferences} />
                    ))}
                </RowGroup>
            </Sheet>
        </>
    );
}
