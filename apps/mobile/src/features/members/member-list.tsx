import { selectActiveMembers } from '@storytelling/client';
import { canManageStory, type Membership } from '@storytelling/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { useMemberName, useStory } from '../../shell';
import {
  Avatar,
  Badge,
  Column,
  Icon,
  ListGroup,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../ui';
import { MemberDialog } from './member-dialog';
import { messages } from './messages';

function MemberRow({ member }: { member: Membership }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { isNarrow } = useTheme();
  const actor = useStory((view) => view.actor);
  const name = useMemberName(member.userId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isCurrentUser = member.userId === actor.userId;
  const isManageable = canManageStory(actor) && !isCurrentUser;

  const content = (
    <Row gap="md" style={{ padding: spacing.lg }}>
      {!isNarrow && <Avatar name={name} size={44} />}
      <Column gap="xs" isFlexible>
        <Row isWrapping>
          <Text variant="heading">{isCurrentUser ? t('you', { name }) : name}</Text>
          <Badge
            label={tShared(`role.${member.role}`)}
            tone={canManageStory(member) ? 'accent' : 'neutral'}
          />
        </Row>
        <Text variant="caption" color="textMuted">
          {t(`role.${member.role}`)}
        </Text>
      </Column>
      {isManageable && !isNarrow && <Icon icon={ChevronRight} color="textMuted" size={20} />}
    </Row>
  );
  if (!isManageable) return <View role="listitem">{content}</View>;
  return (
    <View role="listitem">
      <Touchable label={null} onPress={() => setIsDialogOpen(true)} style={{ outlineOffset: -2 }}>
        {content}
      </Touchable>
      {isDialogOpen && (
        <MemberDialog member={member} name={name} onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
}

export function MemberList() {
  const t = useMessages(messages);
  const members = useStory(selectActiveMembers);
  return (
    <View role="list" aria-label={t('title')}>
      <ListGroup>
        {members.map((member) => (
          <MemberRow key={member.userId} member={member} />
        ))}
      </ListGroup>
    </View>
  );
}
