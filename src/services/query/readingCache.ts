import type {QueryClient} from '@tanstack/react-query';

import {readingKeys} from '../queryKeys/readings';

export const refreshReadingQueries = async (
  queryClient: QueryClient,
): Promise<void> => {
  await queryClient.cancelQueries({queryKey: readingKeys.all});
  await queryClient.invalidateQueries({queryKey: readingKeys.all});
};
