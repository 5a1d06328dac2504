import type { AnswerLink } from '@storytelling/domain';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { Banner, IconCircle, ListGroup, ListRow, LoadingRow, useTheme } from '../../ui';
import { useIsOnline, useRefetchOnChange } from '../connection';
import { AskRow } from './entry-points';
import { LinkDialog } from './link-dialog';
import { messages } from './messages';
import { useLinks } from './use-links';

export function LinkList() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { isNarrow } = useTheme();
  const isOnline = useIsOnline();
  const query = useLinks();
  useRefetchOnChange(
    query,
    useStory((view) => view.tables.memory),
  );
  const [openLink, setOpenLink] = useState<AnswerLink | null>(null);

  return (
    <>
      <ListGroup title={t('links')}>
        {query.data?.links.map((link) => (
          <ListRow
            key={link.id}
            leading={
              !isNarrow &&
              (link.answerCount > 0 ? (
                <IconCircle icon={Check} tone="success" size={44} />
              ) : (
                <IconCircle icon={Link} tone="neutral" size={44} />
              ))
            }
            title={link.question}
            description={`${t('questionFor', { name: link.narratorName })} · ${t('answerCount', { count: link.answerCount })}`}
            onPress={() => setOpenLink(link)}
          />
        ))}
        {query.isLoading && <LoadingRow />}
        <AskRow hasIcon={!isNarrow} />
      </ListGroup>
      {isOnline && query.isLoadingError && (
        <Banner
          message={t('linksFailed')}
          action={{ label: tShared('retry'), onPress: () => void query.refetch() }}
        />
      )}
      {openLink && <LinkDialog link={openLink} onClose={() => setOpenLink(null)} />}
    </>
  );
}
