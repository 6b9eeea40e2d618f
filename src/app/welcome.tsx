export { WelcomeScreen as default } from '@/components/consent/welcome-screen';
