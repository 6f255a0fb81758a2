import type { Member } from '@porescore/core/contract/members';
import { useContext, type ReactNode } from 'react';
import type { useMemberProfile } from '@/api/community/people';
import { useMemberPosts } from '@/api/community/posts';
import { useIsOnline } from '@/api/online';
import { Screen, Text } from '@/components/base';
import { Disclaimer } from '@/components/domain/Disclaimer';
import { ErrorNotice, OfflineBanner } from '@/components/state';
import { PagedList } from '@/components/state/PagedList';
import { renderPost } from '@/screens/feed/PostCard';
import { SchemeContext, usePalette } from '@/theme';
import { ProfileHeader } from './ProfileHeader';
import { ProfileSections } from './ProfileSections';

interface ProfileLayoutProps {
  member: Member;
  profile: ReturnType<typeof useMemberProfile>;
  actions: ReactNode;
  /** What the viewer can do, under the counts. */
  children: ReactNode;
}

export function ProfileLayout({ member, profile, actions, children }: ProfileLayoutProps) {
  const posts = useMemberPosts(member.id);
  const { selected, page } = usePalette();
  // In the dark scheme this gradient would pass through the cards' own colour.
  const backdrop = useContext(SchemeContext) === 'light' ? ([selected, page] as const) : undefined;
  const isOnline = useIsOnline();

  function retry() {
    posts.retry();
    void profile.refetch();
  }

  return (
    <Screen title="Profile" scroll={false} backdrop={backdrop} actions={actions}>
      <PagedList
        pages={{ ...posts, retry }}
        renderItem={renderPost}
        onRefresh={profile.refetch}
        empty={<Text color="secondary">No reviews or shares yet.</Text>}
        header={
          <>
            <OfflineBanner message="This profile may be out of date, and changes need a connection." />
            <ProfileHeader member={member} profile={profile.data} />
            {children}
            {isOnline && !posts.error && <ErrorNotice error={profile.error} onRetry={retry} />}
            {profile.data && <ProfileSections profile={profile.data} />}
            {(profile.data || posts.items) && (
              <>
                <Disclaimer />
                <Text variant="heading" level={2}>
                  Posts
                </Text>
              </>
            )}
          </>
        }
      />
    </Screen>
  );
}
