/** How a `Scroller` stacks its content unless it is told otherwise. */
export const PAGE_CONTENT = 'grow gap-3 px-5 pb-4 pt-1';
