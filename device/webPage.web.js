// A browser lets no page read another site.
export const canReadPages = false;

export const WebPage = () => null;
