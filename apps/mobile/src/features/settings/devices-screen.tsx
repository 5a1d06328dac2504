import { authApi, type EndpointResponse } from '@storytelling/domain';
import Laptop from 'lucide-react-native/icons/laptop';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useFormat, useMessages } from '../../i18n';
import { useConfirmedAction, useEndpointMutation, useEndpointQuery } from '../../shell';
import {
  ErrorState,
  IconButton,
  IconCircle,
  ListGroup,
  ListRow,
  LoadingState,
  Screen,
  Text,
  useTheme,
} from '../../ui';
import { OnlineButton, useIsOnline, useRefetchOnChange } from '../connection';
import { messages } from './messages';

type DeviceSession = EndpointResponse<typeof authApi.listSessions>['sessions'][number];

const DESKTOP_NAME_PATTERN = /Windows|Mac|Linux|ChromeOS/;

function DeviceRow({ session, onSignOut }: { session: DeviceSession; onSignOut: () => void }) {
  const t = useMessages(messages);
  const isOnline = useIsOnline();
  const { formatRelativeTime, formatTimestamp } = useFormat();
  const { isNarrow } = useTheme();
  const name = session.deviceName ?? t('unknownDevice');
  const usage = session.isCurrent
    ? t('thisDevice')
    : t('lastUsed', { time: formatRelativeTime(session.lastUsedAt) });
  return (
    <ListRow
      leading={
        !isNarrow && (
          <IconCircle
            icon={DESKTOP_NAME_PATTERN.test(name) ? Laptop : Smartphone}
            tone={session.isCurrent ? 'success' : 'neutral'}
            size={44}
          />
        )
      }
      title={name}
      description={`${usage}\n${t('signedIn', { date: formatTimestamp(session.createdAt) })}`}
      trailing={
        !session.isCurrent && (
          <IconButton
            icon={LogOut}
            label={t('signOutDevice', { name })}
            variant="tonal"
            isDisabled={!isOnline}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}

export function DevicesScreen() {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const query = useEndpointQuery(authApi.listSessions, {});
  useRefetchOnChange(query, useIsOnline());
  const deleteSession = useEndpointMutation(authApi.deleteSession);
  const deleteOtherSessions = useEndpointMutation(authApi.deleteOtherSessions);
  const sessions = [...(query.data?.sessions ?? [])].sort(
    (left, right) => Number(right.isCurrent) - Number(left.isCurrent),
  );

  /** A null `sessionId` signs out every other device. */
  const signOut = useConfirmedAction((sessionId: string | null) => {
    const count = sessionId === null ? sessions.length - 1 : 1;
    return {
      title: t('signOutDevicesTitle', { count }),
      message: t('signOutDevicesMessage'),
      confirmLabel: t('signOut'),
      onConfirm: () =>
        sessionId === null
          ? deleteOtherSessions.mutateAsync({})
          : deleteSession.mutateAsync({ params: { sessionId } }),
      successMessage: t('devicesSignedOut', { count }),
    };
  });

  const signOutButton = sessions.length > 1 && (
    <OnlineButton
      label={t('signOutOthers')}
      isBusy={deleteOtherSessions.isPending}
      error={signOut.errorMessage}
      onPress={() => signOut.run(null)}
    />
  );
  return (
    <Screen title={t('devices')} footer={!isNarrow && signOutButton}>
      {query.isPending && <LoadingState cardCount={1} />}
      {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.data && (
        <>
          <Text color="textMuted">{t('devicesMessage')}</Text>
          <ListGroup>
            {sessions.map((session) => (
              <DeviceRow
                key={session.id}
                session={session}
                onSignOut={() => signOut.run(session.id)}
              />
            ))}
          </ListGroup>
          {isNarrow && signOutButton}
        </>
      )}
    </Screen>
  );
}
