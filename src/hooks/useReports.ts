import {useMutation} from '@tanstack/react-query';

import {
  createReport,
  getReportableUser,
} from '../services/api/generated/sdk.gen';
import type {CreateReportRequest} from '../services/api/generated/types.gen';

export const useCreateReport = () =>
  useMutation({
    mutationFn: async (body: CreateReportRequest) =>
      (await createReport({body})).data,
    meta: {handledErrorCodes: 'all'},
  });

export const useFindReportableUser = () =>
  useMutation({
    mutationFn: async (handle: string) =>
      (await getReportableUser({query: {handle}})).data,
    meta: {handledErrorCodes: 'all'},
  });
