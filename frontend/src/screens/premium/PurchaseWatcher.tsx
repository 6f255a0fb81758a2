import { useKeepNotes } from '@/api/premium/notes';
import { useSendReceipts } from '@/api/premium/shop';

export function PurchaseWatcher() {
  useSendReceipts();
  useKeepNotes();
  return null;
}
