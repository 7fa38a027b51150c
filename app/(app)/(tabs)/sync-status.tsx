export { SyncStatusScreen as default } from '@/components/sync-status/SyncStatusScreen';
