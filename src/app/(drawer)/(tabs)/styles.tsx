export { StylesScreen as default } from '@/components/catalogue/styles-screen';
