export function formatCount(count, singular, plural = `${singular}s`) {
    return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

export function joinParts(...parts) {
    return parts.filter(Boolean).join(' · ');
}

/** Keeps `text` on one line when the text around it wraps. */
export function preventLineBreaks(text) {
    return text.replaceAll(' ', '\u00a0');
}

export function capitalize(text) {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

// Letters with a stroke have no Unicode decomposition.
const STROKE_LETTERS = { ł: 'l', ø: 'o', đ: 'd' };

function normalizeForSearch(text) {
    return text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[łøđ]/g, (letter) => STROKE_LETTERS[letter]);
}

/** Returns a test for text that has every word of `query`, ignoring case and accents. */
export function createSearchMatcher(query) {
    const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
    return (text) => {
        const normalizedText = normalizeForSearch(text);
        return words.every((word) => normalizedText.includes(word));
    };
}
