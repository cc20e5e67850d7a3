import { ImportScreen } from '@/components/transfer/ImportScreen';

export default function ImportRoute() {
  return <ImportScreen />;
}
