export { MyListsScreen as default } from '@/components/lists/MyListsScreen';
