import { useState } from 'react';

/** The state of a sheet about one `item`, which is kept while the sheet animates closed. */
export function useItemSheet() {
    const [item, setItem] = useState(null);
    const [visible, setVisible] = useState(false);

    function open(openedItem) {
        setItem(openedItem);
        setVisible(true);
    }

    return { item, visible, open, close: () => setVisible(false) };
}
