/** The build puts this in the service worker's revision of the page, and the server adds its settings there. */
export const PAGE_REVISION_MARK = '~settings';
