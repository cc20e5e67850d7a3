import { ExportScreen } from '@/components/transfer/ExportScreen';

export default function ExportRoute() {
  return <ExportScreen />;
}
