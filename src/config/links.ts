const APP_LINK_PREFIX = 'derkenar://';

type SharedResource =
  'posts' | 'books' | 'clubs' | 'events' | 'users' | 'invitations';

const getWebLinkPrefix = (apiUrl: string): string => `${apiUrl}/links/`;

export const getLinkPrefixes = (apiUrl: string): string[] => [
  APP_LINK_PREFIX,
  getWebLinkPrefix(apiUrl),
];

/** Builds a link that opens the app, or a web page where it is not installed. */
export const buildShareLink = (
  apiUrl: string,
  resource: SharedResource,
  id: string,
): string => `${getWebLinkPrefix(apiUrl)}${resource}/${encodeURIComponent(id)}`;
