import type { Profile } from '@porescore/core/contract/people';
import type { Post } from '@porescore/core/contract/posts';
import type { ProductSummary } from '@porescore/core/contract/products';
import { SLOT_NAMES, type Slot } from '@porescore/core/shelf';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMe } from '@/api/account';
import { Panel, Column, Icon, Pill, Row, Text } from '@/components/base';
import { HiddenLabel } from '@/components/domain/HiddenLabel';
import { ProductRow } from '@/components/domain/ProductRow';
import { SlotSegments } from '@/components/domain/SlotSegments';
import { timeAgo } from '@/lib/timeAgo';

/** Routines, favourites and recent scans. */
export function ProfileSections({ profile }: { profile: Profile }) {
  const me = useMe();
  const isOwn = profile.id === me.id;
  const [slot, setSlot] = useState<Slot>('am');
  const { routines, favourites, scans } = profile;
  const audience = (isPublic: boolean) =>
    isOwn && (
      <Pill
        icon={isPublic ? 'eye-outline' : 'lock-closed-outline'}
        label={isPublic ? 'Public' : 'Followers only'}
      />
    );
  return (
    <>
      <Panel title="Routines" accessory={audience(me.routinePublic)}>
        {routines ? (
          <>
            <SlotSegments value={slot} onChange={setSlot} />
            <Products
              numbered
              products={routines[slot]}
              empty={`No ${SLOT_NAMES[slot]} steps yet.`}
            />
          </>
        ) : (
          <FollowersOnly what="routines" />
        )}
      </Panel>
      <Panel title="Favourites">
        <Products products={favourites} empty="No favourites yet." />
      </Panel>
      <Panel title="Recent scans" accessory={audience(me.scansPublic)}>
        {scans ? <Scans scans={scans} isOwn={isOwn} /> : <FollowersOnly what="scans" />}
      </Panel>
    </>
  );
}

function FollowersOnly({ what }: { what: string }) {
  return (
    <Row gap="sm">
      <Icon name="lock-closed-outline" size={18} color="secondary" />
      <Text color="secondary" style={{ flex: 1 }}>
        Only followers can see these {what}.
      </Text>
    </Row>
  );
}

function Products(props: { products: ProductSummary[]; empty: string; numbered?: boolean }) {
  const navigation = useNavigation();
  if (props.products.length === 0) return <Text color="secondary">{props.empty}</Text>;
  return props.products.map((product, index) => (
    <ProductRow
      key={product.id}
      product={product}
      score={product}
      detail={props.numbered ? `Step ${index + 1}` : undefined}
      onPress={() => navigation.navigate('Product', { productId: product.id })}
    />
  ));
}

function Scans({ scans, isOwn }: { scans: Post[]; isOwn: boolean }) {
  const navigation = useNavigation();
  if (scans.length === 0) return <Text color="secondary">No scans yet.</Text>;
  return scans.map(({ id, product, scan, hidden, createdAt }) => (
    <Column key={id} gap="sm">
      <ProductRow
        product={product}
        score={scan ?? product}
        detail={timeAgo(createdAt)}
        onPress={() =>
          isOwn && scan
            ? navigation.navigate('ScanResult', { scanId: scan.id })
            : navigation.navigate('Product', { productId: product.id })
        }
      />
      {hidden && <HiddenLabel />}
    </Column>
  ));
}
