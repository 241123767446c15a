export const FONTS = {
    regular: 'Sora_400Regular',
    semibold: 'Sora_600SemiBold',
    bold: 'Sora_700Bold',
};

export const TEXT_STYLES = {
    display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 54, letterSpacing: -1.5 },
    headline: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 42, letterSpacing: -1.2 },
    title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
    header: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
    subtitle: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
    rowTitle: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
    lead: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 25 },
    body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
    bodyStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
    small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
    smallStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
    sectionLabel: {
        fontFamily: FONTS.semibold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.4,
        textTransform: 'uppercase',
    },
};
