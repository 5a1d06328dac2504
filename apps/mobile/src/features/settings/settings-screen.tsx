import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useStore } from 'zustand';
import { useLocale, useMessages } from '../../i18n';
import { APP_VERSION, routes, useAccount, useUser } from '../../shell';
import { Badge, Column, ListGroup, ListRow, Screen } from '../../ui';
import { authMessages } from '../auth';
import { SubscriptionSection } from '../subscription';
import { DigestRow } from './digest-row';
import { LanguageRow } from './language-row';
import { messages } from './messages';
import { NameRow } from './name-row';
import { SignOutRow } from './sign-out-row';
import { TextSizeRow } from './text-size-row';

function openPage(page: string) {
  router.push(routes.settingsPage(page));
}

export function SettingsScreen() {
  const t = useMessages(messages);
  const tAuth = useMessages(authMessages);
  const { formatNumber } = useLocale();
  const { email } = useUser();
  const unsavedCount = useStore(useAccount().unsavedItems, (items) => items.length);
  return (
    <Screen title={t('title')}>
      <Column gap="xl">
        <ListGroup title={t('reading')}>
          <LanguageRow />
          <TextSizeRow />
        </ListGroup>
        <ListGroup title={t('account')}>
          <NameRow />
          <ListRow
            icon={Mail}
            title={tAuth('email')}
            description={email}
            onPress={() => openPage('email')}
          />
          <ListRow
            icon={MonitorSmartphone}
            title={t('devices')}
            onPress={() => openPage('devices')}
          />
        </ListGroup>
        <SubscriptionSection />
        <ListGroup title={t('notifications')}>
          <DigestRow />
        </ListGroup>
        <ListGroup title={t('help')}>
          <ListRow
            icon={MessageCircleHeart}
            title={t('feedback')}
            description={t('feedbackHint')}
            onPress={() => openPage('feedback')}
          />
          <ListRow
            icon={Inbox}
            title={t('notSaved')}
            description={t('notSavedHint')}
            trailing={
              unsavedCount > 0 ? (
                <Badge tone="warning" label={formatNumber(unsavedCount)} />
              ) : undefined
            }
            onPress={() => router.push(routes.notSaved)}
          />
          <ListRow
            icon={Info}
            title={t('about')}
            description={t('version', { version: APP_VERSION })}
            onPress={() => openPage('about')}
          />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
          <ListRow
            icon={Trash}
            title={t('deleteAccount')}
            isDestructive
            onPress={() => openPage('delete-account')}
          />
        </ListGroup>
      </Column>
    </Screen>
  );
}
