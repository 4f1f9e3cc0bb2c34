import { useResource } from './reads.js';
import { useDownload } from './useDownload.js';

export const useBackupStatus = () => useResource('/backup-status', { live: ['backup.failed'] });

export const useOrganisationDownload = () => useDownload('/organisation/export');
