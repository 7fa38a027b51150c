export { HistorySheet as RecentEditsSheet } from '@/components/history/HistorySheet';
