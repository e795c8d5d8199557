import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {useServices} from '../context/ServicesContext';
import {buildUploadOptions} from '../services/api/apiClient';
import {ApiError} from '../services/api/ApiError';
import {
  confirmShelfImport,
  createIsbnImport,
  createShelfImport,
  deleteShelfImport,
  exportShelf,
  getShelfImport,
  listShelfImportRows,
  listShelfImports,
  setShelfImportRowBook,
} from '../services/api/generated/sdk.gen';
import type {
  BookSummary,
  IsbnImportRequest,
  ShelfImport,
  ShelfImportRow,
  ShelfImportRowOutcome,
  ShelfImportRowStatus,
  ShelfMappingRequest,
} from '../services/api/generated/types.gen';
import type {PickedDocument} from '../services/device/files';
import {updateCachedEntity} from '../services/query/entityCache';
import {importKeys} from '../services/queryKeys/imports';
import {usePaginatedQuery} from './usePaginatedQuery';

const POLL_INTERVAL_MS = 700;
const MAX_FILE_BYTES = 10 * 1024 * 1024;
const RECENT_IMPORT_COUNT = 5;
// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\ufeff';

const useStoreImport = () => {
  const queryClient = useQueryClient();
  return (shelfImport: ShelfImport) => {
    queryClient.setQueryData(importKeys.detail(shelfImport.id), shelfImport);
    queryClient.invalidateQueries({queryKey: importKeys.list});
  };
};

export const useRecentShelfImports = () =>
  useQuery({
    queryKey: importKeys.list,
    queryFn: async ({signal}) =>
      (await listShelfImports({query: {limit: RECENT_IMPORT_COUNT}, signal}))
        .data.items,
  });

/** Polls while the server's job runs. */
export const useShelfImport = (importId: string) => {
  const queryClient = useQueryClient();
  const queryKey = importKeys.detail(importId);

  return useQuery({
    queryKey,
    queryFn: async ({signal}) => {
      const {data} = await getShelfImport({path: {importId}, signal});
      const previous = queryClient.getQueryData<ShelfImport>(queryKey);
      if (previous && previous.state !== data.state) {
        queryClient.invalidateQueries({queryKey: importKeys.list});
      }
      if (previous?.state === 'applying' && data.state !== 'applying') {
        // Any cached book or shelf may have changed.
        queryClient.invalidateQueries({
          predicate: query => query.queryKey[0] !== importKeys.all[0],
        });
      }
      return data;
    },
    refetchInterval: ({state: {data}}) =>
      data?.state === 'matching' || data?.state === 'applying'
        ? POLL_INTERVAL_MS
        : false,
  });
};

export const useShelfImportRows = (
  importId: string,
  filter: {status: ShelfImportRowStatus} | {outcome: ShelfImportRowOutcome},
) =>
  usePaginatedQuery({
    queryKey: importKeys.rows(importId, filter),
    fetchPage: (cursor, signal) =>
      listShelfImportRows({
        path: {importId},
        query: {...filter, cursor},
        signal,
      }),
  });

export const useCreateFileImport = () => {
  const {files} = useServices();
  const [uploadProgress, setUploadProgress] = useState(0);

  const mutation = useMutation({
    mutationFn: async (document: PickedDocument) => {
      if ((document.sizeBytes ?? 0) > MAX_FILE_BYTES) {
        throw new ApiError({
          status: 413,
          code: 'import_file_too_large',
          message: `sizeBytes ${document.sizeBytes} exceeds ${MAX_FILE_BYTES}.`,
        });
      }
      setUploadProgress(0);
      const formData = files.buildDocumentFormData(document);
      const options = buildUploadOptions(formData, setUploadProgress);
      return (await createShelfImport(options)).data;
    },
    onSuccess: useStoreImport(),
    meta: {handledErrorCodes: 'all'},
  });

  return {...mutation, uploadProgress};
};

export const useCreateIsbnImport = () =>
  useMutation({
    mutationFn: async (body: IsbnImportRequest) =>
      (await createIsbnImport({body})).data,
    onSuccess: useStoreImport(),
  });

export const useChooseImportRowBook = (importId: string) => {
  const queryClient = useQueryClient();
  const setRowBook = (rowId: string, book: BookSummary | null) =>
    updateCachedEntity<ShelfImportRow>(queryClient, rowId, row => ({
      ...row,
      book,
    }));

  return useMutation({
    mutationFn: ({
      row,
      book,
    }: {
      row: ShelfImportRow;
      book: BookSummary | null;
    }) =>
      setShelfImportRowBook({
        path: {importId, rowId: row.id},
        body: {bookId: book?.id ?? null},
      }),
    // One scope sends the choices, and then the confirmation, in order.
    scope: {id: importId},
    onMutate: ({row, book}) => setRowBook(row.id, book),
    onError: (_error, {row}) => setRowBook(row.id, row.book),
  });
};

export const useConfirmShelfImport = (importId: string) =>
  useMutation({
    mutationFn: async (shelfMappings: ShelfMappingRequest[]) =>
      (await confirmShelfImport({path: {importId}, body: {shelfMappings}}))
        .data,
    scope: {id: importId},
    onSuccess: useStoreImport(),
  });

export const useDeleteShelfImport = (importId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteShelfImport({path: {importId}}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: importKeys.list}),
  });
};

export const useExportShelf = () => {
  const {files} = useServices();
  return useMutation({
    mutationFn: async () =>
      files.shareTextFile({
        fileName: 'derkenar-shelf.csv',
        mimeType: 'text/csv',
        content: BYTE_ORDER_MARK + (await exportShelf()).data,
      }),
  });
};
