export { ProductsScreen as default } from '@/components/catalogue/ProductsScreen';
