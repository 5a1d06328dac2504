import { PurchaseObserver } from '../features/subscription';
import { RootLayout } from '../shell';

export default function AppLayout() {
  return (
    <>
      <RootLayout />
      <PurchaseObserver />
    </>
  );
}
