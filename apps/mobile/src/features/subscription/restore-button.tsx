import { useMessages } from '../../i18n';
import { Button } from '../../ui';
import { messages } from './messages';
import type { StoreAction } from './use-store-action';

interface RestoreButtonProps {
  action: StoreAction;
  variant?: 'text' | 'secondary';
}

export function RestoreButton({ action, variant = 'text' }: RestoreButtonProps) {
  const t = useMessages(messages);
  return (
    <Button
      label={t('restore')}
      variant={variant}
      {...action.getButtonState('restore')}
      onPress={() => action.run({ kind: 'restore' })}
    />
  );
}
