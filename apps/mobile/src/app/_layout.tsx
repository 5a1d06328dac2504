import { PlaybackObserver } from '../features/audio';
import { PurchaseObserver } from '../features/subscription';
import { RootLayout } from '../shell';

export default function AppLayout() {
  return (
    <RootLayout>
      <PlaybackObserver />
      <PurchaseObserver />
    </RootLayout>
  );
}
