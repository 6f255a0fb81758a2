import type { Member } from '@porescore/core/contract/members';
import type { Profile } from '@porescore/core/contract/people';
import { View } from 'react-native';
import { Panel, Column, Row, Text } from '@/components/base';
import { HiddenLabel } from '@/components/domain/HiddenLabel';
import { MemberAvatar } from '@/components/domain/MemberRow';
import { spacing, themedStyles } from '@/theme';

/** One's own name and avatar are known before the profile has loaded. */
export function ProfileHeader({ member, profile }: { member: Member; profile?: Profile }) {
  const styles = useStyles();
  return (
    <>
      <Row gap="lg">
        <View style={styles.ring}>
          <MemberAvatar member={member} size={64} />
        </View>
        <Column gap="none" grow>
          <Text variant="title" level={2}>
            {member.displayName}
          </Text>
          <Text color="secondary">@{member.handle}</Text>
        </Column>
      </Row>
      {profile?.hidden && <HiddenLabel />}
      <Panel gap="none" style={styles.counts}>
        <Count
          value={profile?.followerCount}
          label={profile?.followerCount === 1 ? 'Follower' : 'Followers'}
        />
        <View style={styles.divider} />
        <Count value={profile?.followingCount} label="Following" />
      </Panel>
    </>
  );
}

function Count({ value, label }: { value?: number; label: string }) {
  return (
    <Column accessible gap="none" grow>
      <Text variant="title" color="link" centered>
        {value?.toLocaleString('en-GB') ?? '–'}
      </Text>
      <Text variant="caption" color="secondary" centered>
        {label}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: { padding: 3, borderRadius: 35, backgroundColor: palette.card },
  counts: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.lg },
  divider: { width: 1, backgroundColor: palette.divider },
}));
