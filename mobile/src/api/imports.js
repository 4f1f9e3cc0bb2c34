import { MINUTE, SECOND } from '@punchline/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { usePagedList, useResource } from './reads.js';
import { useWrite } from './useWrite.js';

const IMPORTS = ['import.changed'];
// The server reads the whole file for each of these calls.
const PATIENT = { timeout: 5 * MINUTE };

const pathOf = (id) => `/lead-imports/${id}`;

export const isUnderWay = (record) => ['running', 'undoing'].includes(record?.state);

export const useImports = () => usePagedList('/lead-imports', { live: IMPORTS });

export const useImport = (id) =>
  useResource(pathOf(id), {
    live: IMPORTS,
    refetchInterval: (query) => isUnderWay(query.state.data) && SECOND,
  });

/** Every write answers with the import, which is shown at once. */
function useImportWrite({ onSuccess, ...options }) {
  const queryClient = useQueryClient();
  return useWrite({
    ...options,
    onSuccess(record) {
      queryClient.setQueryData([pathOf(record.id), {}], record);
      onSuccess?.(record);
    },
  });
}

export const useUploadFile = (options) =>
  useImportWrite({
    request: async (api, file) =>
      api.post('/lead-imports', await file.read(), {
        ...PATIENT,
        params: { filename: file.name },
        headers: { 'Content-Type': 'application/octet-stream' },
      }),
    ...options,
  });

export const useChangeMapping = (id) =>
  useImportWrite({ request: (api, changes) => api.patch(pathOf(id), changes, PATIENT) });

export const useCommitImport = (id) =>
  useImportWrite({
    request: (api) => api.post(`${pathOf(id)}/commit`, {}, PATIENT),
    changes: IMPORTS,
  });

export const useUndoImport = (id) =>
  useImportWrite({ request: (api) => api.post(`${pathOf(id)}/undo`), changes: IMPORTS });
