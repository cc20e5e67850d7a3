export { PastTicksScreen as default } from '@/components/lists/PastTicksScreen';
