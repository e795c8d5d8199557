import {skipToken, useQuery} from '@tanstack/react-query';

import {getViewerPage} from '../services/api/generated/sdk.gen';
import type {MessageSummary} from '../services/api/generated/types.gen';
import {readingKeys} from '../services/queryKeys/readings';
import {formatPageNumber} from '../utils/readingProgress';
import {useCurrentUserId} from './useCurrentUser';
import {useSpoilerReveal} from './useSpoilerReveal';

/** The spoiler's page in the user's own edition, if the message names an edition. */
const useViewerPage = ({
  id,
  spoilerBookId: bookId,
  spoilerPage: page,
  spoilerPageCount: pageCount,
}: MessageSummary) =>
  useQuery({
    queryKey: readingKeys.spoilerPage(id),
    queryFn:
      bookId && page && pageCount
        ? async ({signal}) =>
            (
              await getViewerPage({
                path: {bookId},
                query: {page, pageCount},
                signal,
              })
            ).data
        : skipToken,
  }).data;

/** Decides for bubbles, quotes, the pin and previews whether a spoiler is redacted. */
export const useMessageSpoiler = (message: MessageSummary) => {
  const {isRevealed, setIsRevealed} = useSpoilerReveal(message.id);
  const viewerPage = useViewerPage(message);
  const isOwn = message.sender.id === useCurrentUserId();

  return {
    isRedacted:
      message.isSpoiler && !isOwn && !isRevealed && !viewerPage?.isReached,
    page: viewerPage ? formatPageNumber(viewerPage) : message.spoilerPage,
    opensAtPage: viewerPage !== undefined,
    reveal: () => setIsRevealed(true),
  };
};
