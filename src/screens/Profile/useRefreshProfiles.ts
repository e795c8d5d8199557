import {useQueryClient} from '@tanstack/react-query';

import {shelfKeys} from '../../services/queryKeys/shelf';
import {userKeys} from '../../services/queryKeys/users';

/** Returns a function that refetches the open profiles and their shelves. */
export const useRefreshProfiles = () => {
  const queryClient = useQueryClient();

  return () =>
    Promise.all([
      queryClient.invalidateQueries({queryKey: userKeys.profiles}),
      queryClient.invalidateQueries({queryKey: shelfKeys.all}),
    ]);
};
