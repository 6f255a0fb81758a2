import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { ActionButton, Notice } from '@/components/base';
import type { GlyphName } from '@/theme';

const BROWSER_STEPS =
  'Open the site settings from the icon beside the address, allow it there, then reload the page.';

interface PermissionNoticeProps {
  icon: GlyphName;
  title: string;
  /** What still works without the permission. */
  message: string;
}

/** For a permission that was refused, which only the system's settings can now grant. */
export function PermissionNotice({ icon, title, message }: PermissionNoticeProps) {
  const [showsSteps, setShowsSteps] = useState(false);
  // A page cannot open the browser's settings.
  const openSettings = () => (Platform.OS === 'web' ? setShowsSteps(true) : Linking.openSettings());
  return (
    <Notice
      icon={icon}
      title={title}
      message={showsSteps ? `${message} ${BROWSER_STEPS}` : message}
    >
      <ActionButton
        compact
        variant="outline"
        icon="settings-outline"
        label="Open Settings"
        onPress={openSettings}
      />
    </Notice>
  );
}
