import { useConfirmedAction, type ConfirmedAction } from '../../shell';
import { ConfirmProvider } from '../../ui';
import { OnlineButton } from './online-only';

interface RevokeButtonProps extends ConfirmedAction {
  label: string;
  isBusy: boolean;
}

function ConfirmingButton({ label, isBusy, ...action }: RevokeButtonProps) {
  const revoke = useConfirmedAction(() => ({ ...action, isDestructive: true }));
  return (
    <OnlineButton
      label={label}
      variant="dangerText"
      isCompact
      isBusy={isBusy}
      error={revoke.errorMessage}
      onPress={revoke.run}
    />
  );
}

/** Revokes the invite or link that a dialog shows. Its question opens over that dialog. */
export function RevokeButton(props: RevokeButtonProps) {
  return (
    <ConfirmProvider>
      <ConfirmingButton {...props} />
    </ConfirmProvider>
  );
}
