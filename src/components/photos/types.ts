import type {Photo} from '../../services/api/generated/types.gen';

export type Size = {width: number; height: number};

/** `url` is the full size and `feedUrl` the size for lists. */
export type DisplayPhoto = Pick<Photo, 'url' | 'feedUrl' | 'width' | 'height'>;
