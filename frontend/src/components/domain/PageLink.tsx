import { openPage, type PublicPage } from '@/api/pages';
import { ActionButton, type ActionButtonProps } from '@/components/base';

interface PageLinkProps extends Pick<ActionButtonProps, 'label' | 'variant'> {
  page: PublicPage;
}

export function PageLink({ page, variant = 'plain', label }: PageLinkProps) {
  return (
    <ActionButton
      compact
      role="link"
      variant={variant}
      label={label}
      onPress={() => openPage(page)}
    />
  );
}
