/** Three pointed pales and a rail, in a 100 × 100 box. `npm run generate:icons` draws the icons from it. */
export const BRAND_MARK_PATH =
    'M30 39l5-6 5 6v30a2 2 0 0 1-2 2h-6a2 2 0 0 1-2-2z' +
    'M45 31l5-6.5 5 6.5v41a2 2 0 0 1-2 2h-6a2 2 0 0 1-2-2z' +
    'M60 39l5-6 5 6v30a2 2 0 0 1-2 2h-6a2 2 0 0 1-2-2z' +
    'M27 51h46a2.5 2.5 0 0 1 0 5H27a2.5 2.5 0 0 1 0-5z';
