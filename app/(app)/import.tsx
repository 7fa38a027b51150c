export { ImportScreen as default } from '@/components/catalogue/ImportScreen';
