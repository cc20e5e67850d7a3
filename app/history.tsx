export { HistoryScreen as default } from '@/components/observations/HistoryScreen';
