export { DeletedScreen as default } from '@/components/history/DeletedScreen';
