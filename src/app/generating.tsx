export { GeneratingScreen as default } from '@/components/try-on/generating-screen';
