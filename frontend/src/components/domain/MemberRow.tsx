import type { Member } from '@porescore/core/contract/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mediaUri } from '@/api/community/photos';
import { Avatar, Column, Row, Text, Touchable } from '@/components/base';
import { spacing } from '@/theme';

export function MemberAvatar({ member, size }: { member: Member; size?: number }) {
  const { displayName, avatarUrl } = member;
  return (
    <Avatar
      name={displayName}
      source={avatarUrl ? { uri: mediaUri(avatarUrl) } : null}
      size={size}
    />
  );
}

interface MemberRowProps {
  member: Member;
  /** Follows the handle, such as a time. */
  detail?: string;
  /** False where their profile cannot be opened. */
  linked?: boolean;
  /** Buttons, outside the tappable part. */
  children?: ReactNode;
}

export function MemberRow({ member, detail, linked = true, children }: MemberRowProps) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Member', { memberId: member.id });
  const Body = linked ? Touchable : Row;
  return (
    <Row gap="sm">
      <Body style={styles.body} {...(linked && { onPress: open })}>
        <MemberAvatar member={member} size={40} />
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={1}>
            {member.displayName}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {[`@${member.handle}`, detail].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Body>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
