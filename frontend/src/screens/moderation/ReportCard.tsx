import type { Report } from '@porescore/core/contract/moderation';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useResolveReport } from '@/api/community/reports';
import { messageOf } from '@/api/errors';
import { useIsOnline } from '@/api/online';
import { ActionButton, Panel, ConfirmDialog, Notice, Row, Text, toast } from '@/components/base';
import { MemberRow } from '@/components/domain/MemberRow';
import { ProductRow } from '@/components/domain/ProductRow';
import { timeAgo } from '@/lib/timeAgo';
import { PostBody } from '@/screens/feed/PostBody';
import { TARGET_NAMES } from './wording';

const EFFECTS: Record<Report['targetType'], string> = {
  post: 'Only its author and moderators will see it.',
  review: 'It leaves the product’s average. Only its author and moderators will see it.',
  user: 'They vanish from other members’ views, with all that they posted.',
  product: 'It leaves search and feeds, and stays on the shelves that hold it.',
};

export function ReportCard({ report }: { report: Report }) {
  const { post, member, product, targetType } = report;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const resolution = useResolveReport(report.id);
  const [isAsking, setIsAsking] = useState(false);
  const name = TARGET_NAMES[targetType];
  const chosen = resolution.isPending || resolution.isSuccess ? resolution.variables : undefined;
  const disabled = !isOnline || chosen !== undefined;

  function resolve(status: 'hidden' | 'dismissed') {
    setIsAsking(false);
    resolution.mutateAsync(status).then(
      () => toast.success(status === 'hidden' ? `The ${name} is now hidden` : 'Report dismissed'),
      (error) => toast.error(messageOf(error)),
    );
  }

  return (
    <Panel
      role="article"
      title={`Reported ${name}`}
      accessory={
        <Text variant="caption" color="secondary">
          {timeAgo(report.createdAt)}
        </Text>
      }
    >
      <Notice icon="chatbubble-outline" title="Reason" message={report.reason} />
      {post && <PostBody post={post} />}
      {member && <MemberRow member={member} />}
      {product && (
        <>
          <ProductRow
            product={product}
            score={product}
            onPress={() => navigation.navigate('Product', { productId: product.id })}
          />
          <ActionButton
            compact
            variant="soft"
            icon="create-outline"
            label="Fix product"
            disabled={disabled}
            onPress={() => navigation.navigate('EditProduct', { productId: product.id })}
          />
        </>
      )}
      <Row wrap gap="sm">
        <ActionButton
          compact
          variant="outline"
          label="Dismiss"
          busy={chosen === 'dismissed'}
          disabled={disabled}
          style={styles.action}
          onPress={() => resolve('dismissed')}
        />
        <ActionButton
          compact
          variant="danger"
          icon="eye-off-outline"
          label="Hide"
          busy={chosen === 'hidden'}
          disabled={disabled}
          style={styles.action}
          onPress={() => setIsAsking(true)}
        />
      </Row>
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={`Hide this ${name}?`}
        message={EFFECTS[targetType]}
        confirmLabel={`Hide ${name}`}
        onConfirm={() => resolve('hidden')}
        onCancel={() => setIsAsking(false)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 110 } });
