import { accountApi } from '@storytelling/domain';
import { useMessages } from '../../i18n';
import { useAccount, useAction, useEndpointMutation, useUser } from '../../shell';
import { SwitchRow } from '../../ui';
import { messages } from './messages';

export function DigestRow() {
  const t = useMessages(messages);
  const account = useAccount();
  const { isDigestEnabled } = useUser();
  const { mutateAsync, variables } = useEndpointMutation(accountApi.updateAccount);
  const save = useAction(
    async (value: boolean) => {
      await mutateAsync({ body: { isDigestEnabled: value } });
      await account.synchronize();
    },
    { hasErrorToast: true },
  );
  const pendingValue = save.isPending ? variables?.body.isDigestEnabled : undefined;
  return (
    <SwitchRow
      label={t('digest')}
      description={t('digestHint')}
      value={pendingValue ?? isDigestEnabled}
      onChange={save.run}
    />
  );
}
